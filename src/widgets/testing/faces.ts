import { PALETTE, WIDGET_SIZES } from '../face';

const color = { light: '#606c38', dark: '#88994f' };
const tile = (label, text, columns) => ({ key: label, label, text, color, columns });
const FULL = ['RAM', 'CPU', 'Net down', 'Battery'].map((label, index) =>
  tile(label, `${index + 1}0%`, [0.5, 0, 1]),
);

const CONTENTS = {
  full: (size) => ({
    tiles: size === 'medium' ? FULL : FULL.slice(0, 1),
    stats: size === 'large' ? [{ label: 'Max', text: '99%' }] : [],
    period: size === 'small' ? '' : 'Last hour',
  }),
  missing: () => ({ tiles: [tile('Fan', '—', [])] }),
  locked: () => ({ notice: { label: 'Needs Pro', text: 'Tap to unlock.' } }),
};

/** Each size in each state, with the words that it must show, in order. */
export const FACES = WIDGET_SIZES.flatMap((size) =>
  Object.entries(CONTENTS).map(([state, contents]) => {
    const common = {
      size,
      asOf: 'As of 9:41',
      spoken: 'Spoken',
      url: 'activitymonitor:///',
      palette: PALETTE,
    };
    const face = { tiles: [], stats: [], period: '', ...common, ...contents(size) };
    const figures = [...(face.notice ? [face.notice] : face.tiles), ...face.stats];
    const words = [...figures.flatMap(({ label, text }) => [label, text]), face.asOf, face.period];
    return { size, state, face, words: words.filter(Boolean) };
  }),
);

/** Every node of a tree, parents first. */
export function nodesOf(tree, childrenOf) {
  return [tree]
    .flat(Infinity)
    .flatMap((node) => (node ? [node, ...nodesOf(childrenOf(node), childrenOf)] : []));
}
