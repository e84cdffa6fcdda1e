import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, useColors } from '@/constants/theme';

interface Props extends ViewProps {
  /** `empty` is a dashed outline, for what is missing or waiting. */
  look?: 'raised' | 'highlighted' | 'empty';
}

export function Card({ look = 'raised', style, ...rest }: Props) {
  const colors = useColors();
  const looks = {
    raised: { backgroundColor: colors.card, boxShadow: colors.cardShadow },
    highlighted: { backgroundColor: colors.highlight },
    empty: [styles.empty, { borderColor: colors.hairline }],
  };
  return <View style={[styles.card, looks[look], style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
  empty: { borderWidth: 2, borderStyle: 'dashed', padding: SPACING.lg - 2 },
});
