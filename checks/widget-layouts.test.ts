import { transformFileSync } from '@babel/core';
import { build } from 'esbuild';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { WIDGET_NAMES } from '@/widgets/face';
import { FACES, nodesOf } from '@/widgets/testing/faces';

import { ROOT } from './support/expo';

const LIBRARY = join(ROOT, 'node_modules/expo-widgets');
const DRAWABLE = readFileSync(join(LIBRARY, 'ios/Widgets/DynamicView.swift'), 'utf8');

/** The extension's whole world: the library's own runtime, with the stubs that its Metro config swaps in. */
const extension = createContext({});
beforeAll(async () => {
  const stubs = (bundler) => {
    const filter = /^(expo|expo-modules-core|react|react\/jsx-runtime|react-native.*)$/;
    bundler.onResolve({ filter }, ({ path }) => ({ path, namespace: 'stub' }));
    // As CommonJS, where importing a name that a stub lacks is no error, as under Metro.
    bundler.onLoad({ filter, namespace: 'stub' }, ({ path }) => {
      const file = join(LIBRARY, 'bundle', `${basename(path)}-stub.ts`);
      const exported = existsSync(file) ? `require(${JSON.stringify(file)})` : '{}';
      return { contents: `module.exports = ${exported};`, resolveDir: LIBRARY };
    });
  };
  const { outputFiles } = await build({
    entryPoints: [join(LIBRARY, 'bundle/index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    tsconfigRaw: {},
    define: { __DEV__: 'false', 'process.env': '{}' },
    plugins: [{ name: 'stubs', setup: stubs }],
    logLevel: 'error',
  });
  runInContext(outputFiles[0].text, extension);
});

/** Compiles a layout as Metro does for a phone, and returns a function that runs the resulting string alone. */
function layoutOf(file, name, isDev) {
  const { code } = transformFileSync(join(ROOT, 'src/widgets', file), {
    cwd: ROOT,
    caller: { name: 'metro', platform: 'ios', engine: 'hermes', isDev, supportsReactCompiler: true },
  });
  const exports = {};
  new Function('exports', 'require', code)(exports, () => ({}));
  return (props, environment) => {
    extension.__expoWidgetLayout = runInContext(`(${exports[name]})`, extension);
    return extension.__expoWidgetRender(props, environment);
  };
}

function drawn(tree) {
  const nodes = nodesOf(tree, (node) => node.props.children);
  for (const { type } of nodes) expect(DRAWABLE).toContain(`case "${type}"`);
  expect(JSON.stringify(tree)).not.toMatch(/null|undefined|NaN/);
  return nodes;
}
const wordsIn = (tree) => drawn(tree).flatMap(({ props }) => props.text ?? []);
const modifier = (tree, name) => tree.props.modifiers.find(({ $type }) => $type === name);

describe.each([
  ['release', false],
  ['development', true],
])('in a %s build', (_build, isDev) => {
  const widget = layoutOf('swift-widget.tsx', 'swiftWidget', isDev);
  const activity = layoutOf('swift-activity.tsx', 'swiftActivity', isDev);

  it.each(FACES)('the $size widget runs alone with $state values', ({ face, state, words }) => {
    for (const colorScheme of ['light', 'dark']) {
      const tree = widget(face, { colorScheme });
      expect(wordsIn(tree)).toEqual(words);
      const charts = drawn(tree).filter(({ type }) => type === 'ChartView');
      expect(charts).toHaveLength(state === 'full' ? face.tiles.length : 0);
      expect(JSON.stringify(modifier(tree, 'containerBackground'))).toContain(face.palette.card[colorScheme]);
      expect(modifier(tree, 'widgetURL').url).toBe(face.url);
    }
  });

  it('a widget that the app has not filled yet still declares a background', () => {
    const tree = widget({}, {});
    expect(wordsIn(tree)).toEqual([]);
    expect(modifier(tree, 'containerBackground')).toBeDefined();
  });

  it.each(['23%', '—'])('the Live Activity runs alone with the value %s', (text) => {
    const face = { items: [{ label: 'CPU', text }], asOf: 'As of 9:41' };
    const fresh = activity(face, {});
    for (const part of [fresh.banner, fresh.expandedBottom])
      expect(wordsIn(part)).toEqual(['CPU', text, face.asOf]);
    expect(wordsIn([fresh.compactLeading, fresh.compactTrailing, fresh.minimal])).toEqual([
      'CPU',
      text,
      text,
    ]);
    expect(wordsIn(activity(face, { isStale: true }).minimal)).toEqual(['—']);
  });
});

it('draws the widgets that app.json declares', () => {
  const { plugins } = JSON.parse(readFileSync(join(ROOT, 'app.json'), 'utf8')).expo;
  for (const library of ['expo-widgets', 'react-native-android-widget']) {
    const [, { widgets }] = plugins.find(([name]) => name === library);
    expect(widgets.map(({ name }) => name)).toEqual(Object.values(WIDGET_NAMES));
  }
});
