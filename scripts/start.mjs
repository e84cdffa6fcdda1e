import { setUp } from './lib/set-up.mjs';

await setUp();
// npm runs scripts in the project's root; a relative --root is meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');

await import(new URL('../dist/helper.cjs', import.meta.url));
