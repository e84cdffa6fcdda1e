import type { LucideIcon } from 'lucide-react-native';
import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONTS, RADII, SPACING, useColors } from '@/constants/theme';

import { scaledText, Txt } from './txt';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** A field with an icon, such as a search, shows its label as the placeholder. */
  icon?: LucideIcon;
  error?: string;
}

const MOST_TEXT_SCALE = 1.5;

export function Field({ label, icon: Icon, error, ...input }: Props) {
  const colors = useColors();
  return (
    <View style={styles.field}>
      {!Icon && (
        <Txt variant="caps" tone="quiet" aria-hidden>
          {label}
        </Txt>
      )}
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={Icon && label}
          placeholderTextColor={colors.quiet}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          style={scaledText(
            [
              styles.input,
              Icon && styles.afterIcon,
              {
                color: colors.text,
                backgroundColor: colors.recessed,
                borderColor: error ? colors.danger : colors.recessed,
              },
            ],
            MOST_TEXT_SCALE,
          )}
          {...input}
        />
        {Icon && <Icon size={18} color={colors.quiet} style={styles.icon} />}
      </View>
      {error ? (
        <Txt variant="caption" tone="danger" role="alert">
          {error}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    borderWidth: 2,
    borderRadius: RADII.control,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
  afterIcon: { paddingLeft: 42 },
  icon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
});
