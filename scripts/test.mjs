import { ensureChromium } from './lib/chromium.mjs';
import { run } from './lib/run.mjs';
import { setUp } from './lib/set-up.mjs';

await setUp();
run('npm run --silent lint');
run('prettier --check --log-level warn .');
run('npm run --silent types');
run('jest');
run('playwright test', ensureChromium());
