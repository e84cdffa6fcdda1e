import { setUp } from './lib/set-up.mjs';

await setUp({ alreadyInstalled: process.argv.includes('--installed') });
