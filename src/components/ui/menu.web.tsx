import { PAGE_TEXT_SCALE } from '@/constants/page-text-scale';
import { RADII, SPACING, TARGET, TEXT_STYLES, useColors } from '@/constants/theme';

import type { MenuProps } from './menu';

/** `@expo/ui` gives a browser the same element, but with no label, and 40 ms of other controls to load. */
export function Menu<Value extends string | number>({ label, options, value, onChange }: MenuProps<Value>) {
  const colors = useColors();
  return (
    <select
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(options[target.selectedIndex]!.value)}
      style={{
        minHeight: TARGET,
        paddingRight: SPACING.xs,
        // A border, not padding, so that it also keeps the browser's arrow off the edge.
        border: 'solid transparent',
        borderWidth: `0 ${SPACING.md}px`,
        borderRadius: RADII.control,
        fontFamily: TEXT_STYLES.label.fontFamily,
        fontSize: TEXT_STYLES.label.fontSize * PAGE_TEXT_SCALE,
        color: colors.text,
        background: colors.recessed,
        cursor: 'pointer',
      }}
    >
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
