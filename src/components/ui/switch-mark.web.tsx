import { DURATION, RADII, useColors } from '@/constants/theme';

import type { SwitchMarkProps } from './switch-mark';

const SHAPE = { borderRadius: RADII.round, transition: `all ${DURATION.out}ms` };

/** A browser has no switch of its own. */
export function SwitchMark({ value }: SwitchMarkProps) {
  const { accent, card, faint } = useColors();
  return (
    <div style={{ ...SHAPE, width: 38, padding: 3, background: value ? accent : faint }}>
      <div style={{ ...SHAPE, width: 20, height: 20, background: card, translate: value ? 18 : 0 }} />
    </div>
  );
}
