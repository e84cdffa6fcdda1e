import { StyleSheet, Text, type StyleProp, type TextProps, type TextStyle } from 'react-native';

import { PAGE_TEXT_SCALE } from '@/constants/page-text-scale';
import { TEXT_STYLES, useColors } from '@/constants/theme';

export type TextVariant = keyof typeof TEXT_STYLES;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: 'text' | 'quiet' | 'good' | 'danger' | 'page';
}

/** Titles and big numbers start large, so they grow less than body text does. */
const mostScaleOf = (variant: TextVariant) => (TEXT_STYLES[variant].fontSize >= 26 ? 1.3 : 2);

/** Does in a browser what a phone does by itself. */
export function scaledText(style: StyleProp<TextStyle>, mostScale: number): StyleProp<TextStyle> {
  const scale = Math.min(PAGE_TEXT_SCALE, mostScale);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

export function Txt({ variant = 'label', tone = 'text', maxFontSizeMultiplier, style, ...rest }: Props) {
  const colors = useColors();
  const mostScale = maxFontSizeMultiplier ?? mostScaleOf(variant);
  return (
    <Text
      maxFontSizeMultiplier={mostScale}
      style={scaledText([TEXT_STYLES[variant], { color: colors[tone] }, style], mostScale)}
      {...rest}
    />
  );
}

/** Small print. With nothing to say it takes no room. */
export function Note(props: TextProps) {
  return props.children ? <Txt variant="caption" tone="quiet" {...props} /> : null;
}
