import { setUp } from './lib/set-up.mjs';

await setUp({ isPrepare: process.argv.includes('--prepare') });
