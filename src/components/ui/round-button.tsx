import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { RADII, TARGET, useColors } from '@/constants/theme';

import { Tappable, type TappableProps } from './tappable';

interface Props extends TappableProps {
  icon: LucideIcon;
  label: string;
}

export function RoundButton({ icon: Icon, label, ...rest }: Props) {
  const colors = useColors();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors.card, boxShadow: colors.cardShadow }]}
      {...rest}
    >
      <Icon size={20} color={colors.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
