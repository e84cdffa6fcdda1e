import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SPACING, TARGET, useColors } from '@/constants/theme';

import { Tappable, type TappableProps } from './tappable';
import { Txt } from './txt';

interface Props extends TappableProps {
  label: string;
  /** A screen has one solid button at most. */
  look?: 'solid' | 'soft' | 'plain' | 'danger';
  busy?: boolean;
}

export function Button({ label, look = 'soft', busy, disabled, style, ...rest }: Props) {
  const colors = useColors();
  const isSolid = look === 'solid';
  const tone = isSolid ? 'page' : look === 'danger' ? 'danger' : 'text';
  const backgroundColor = isSolid ? colors.text : look === 'soft' ? colors.recessed : undefined;
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, isSolid && styles.solid, { backgroundColor }, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      <Txt variant={isSolid ? 'button' : 'strong'} tone={tone} style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  solid: { minHeight: 56 },
  label: { flexShrink: 1, textAlign: 'center' },
});
