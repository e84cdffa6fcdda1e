import { basename } from 'node:path';

import { ROOT } from './run.mjs';

/** Each is a file of its own, so that its libraries take no memory until it is needed. */
const LAZY_MODULES = ['helper/open-browser.ts', 'helper/linux/bluez.ts', 'helper/desktop/desktop.ts'];

const keepLazyModulesApart = {
  name: 'lazy-modules',
  setup(bundler) {
    bundler.onResolve({ filter: /^\./ }, ({ kind, path, importer }) =>
      kind === 'dynamic-import' && !importer.includes('node_modules')
        ? { path: `./${basename(path)}.cjs`, external: true }
        : undefined,
    );
  },
};

export async function bundleHelper() {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: ROOT,
    entryPoints: [
      { in: 'helper/main.ts', out: 'helper' },
      ...LAZY_MODULES.map((path) => ({ in: path, out: basename(path, '.ts') })),
    ],
    outdir: 'dist',
    outExtension: { '.js': '.cjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    minifyWhitespace: true,
    supported: { 'dynamic-import': false },
    // Optional native add-ons that systeminformation and ws try to load.
    external: ['macos-smc', 'osx-temperature-sensor', 'bufferutil', 'utf-8-validate'],
    plugins: [keepLazyModulesApart],
    // `open` is an ES module that asks where it is.
    define: { 'import.meta.url': 'moduleUrl' },
    inject: ['scripts/lib/module-url.mjs'],
    banner: { js: '#!/usr/bin/env node' },
  });
}
