import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES, useColors } from '@/constants/theme';

export type TextVariant = keyof typeof TEXT_STYLES;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: 'text' | 'quiet' | 'good' | 'danger' | 'page';
}

export function Txt({ variant = 'label', tone = 'text', style, ...rest }: Props) {
  const colors = useColors();
  const base = TEXT_STYLES[variant];
  return (
    <Text
      // Titles and big numbers start large, so they grow less than body text does.
      maxFontSizeMultiplier={base.fontSize >= 26 ? 1.3 : 2}
      style={[base, { color: colors[tone] }, style]}
      {...rest}
    />
  );
}
