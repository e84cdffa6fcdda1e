import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { androidWidget } from './android-widget';
import { columnPaths } from './column-paths';
import { FACES, nodesOf } from './testing/faces';

const BOXES = {
  small: { width: 150, height: 150 },
  medium: { width: 320, height: 150 },
  large: { width: 320, height: 320 },
};

const draw = (face, box) =>
  nodesOf(buildWidgetTree(androidWidget(face, 'dark', box)), (node) => node.children);

it.each(FACES)('builds the $size widget with $state values', ({ face, size, state, words }) => {
  const props = draw(face, BOXES[size]).map((node) => node.props);
  expect(props.flatMap(({ text }) => text || [])).toEqual(words);
  expect(props.filter(({ svgString }) => svgString)).toHaveLength(state === 'full' ? face.tiles.length : 0);
  expect(props[0]).toMatchObject({ clickActionData: { uri: face.url }, accessibilityLabel: face.spoken });
  expect(JSON.stringify(props)).not.toMatch(/NaN|undefined/);
});

it('drops the graph from a widget that is squeezed too small for it', () => {
  expect(draw(FACES[0].face, { width: 110, height: 110 }).filter(({ props }) => props.svgString)).toEqual([]);
});

it('draws unrecorded time apart from readings', () => {
  expect(columnPaths([0.5, 0, 1], 100)).toEqual({
    recorded: 'M0 100V50h7V100M20 100V0h7V100',
    blank: 'M10 100V98h7V100',
    viewBox: '0 0 27 100',
  });
});
