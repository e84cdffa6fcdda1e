import open from 'open';

// A program of its own, so that the helper does not keep this library in memory.
// On a machine with no browser it fails unseen, and the printed address is enough.
void open(process.argv[2]!);
