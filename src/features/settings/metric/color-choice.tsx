import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Field } from '@/components/ui/field';
import { Tappable } from '@/components/ui/tappable';
import { withContrast } from '@/constants/color';
import { RADII, SPACING, SWATCHES, useColors } from '@/constants/theme';

import { parseHex } from './parse-hex';

interface Props {
  color: string;
  onChange: (color: string) => void;
}

const NAMES = Object.keys(SWATCHES) as (keyof typeof SWATCHES)[];

export function ColorChoice({ color, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const isCustom = !NAMES.some((name) => SWATCHES[name] === color);
  const [isTyping, setTyping] = useState(false);
  const look = (fill: string, isChosen: boolean) => [
    styles.swatch,
    { backgroundColor: fill, borderColor: isChosen ? colors.text : colors.hairline },
  ];
  const markColor = withContrast(color, color, 4.5);

  return (
    <Block label={t('settings.metric.color')} note={isCustom ? t('settings.metric.adjusted') : undefined}>
      <View role="radiogroup" aria-label={t('settings.metric.color')} style={styles.swatches}>
        {NAMES.map((name) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={t(`settings.swatches.${name}`)}
            aria-checked={SWATCHES[name] === color}
            style={look(SWATCHES[name], SWATCHES[name] === color)}
            onPress={() => {
              setTyping(false);
              onChange(SWATCHES[name]);
            }}
          >
            {SWATCHES[name] === color && <Check size={18} color={markColor} />}
          </Tappable>
        ))}
        <Tappable
          role="radio"
          aria-label={t('settings.metric.custom')}
          aria-checked={isCustom}
          style={look(isCustom ? color : colors.recessed, isCustom)}
          onPress={() => setTyping(true)}
        >
          {isCustom ? <Check size={18} color={markColor} /> : <Plus size={18} color={colors.text} />}
        </Tappable>
      </View>
      {isTyping && <HexField color={color} onChange={onChange} />}
    </Block>
  );
}

/** Six digits apply as they are typed. Three may be the start of six, so they apply when typing ends. */
function HexField({ color, onChange }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string>();
  const [error, setError] = useState<string>();

  const type = (text: string) => {
    setDraft(text);
    setError(undefined);
    const parsed = parseHex(text);
    if ('color' in parsed && text.toLowerCase().includes(parsed.color.slice(1))) onChange(parsed.color);
  };
  const finish = () => {
    if (draft === undefined) return;
    const parsed = parseHex(draft);
    if ('error' in parsed) return setError(t(`settings.metric.hexErrors.${parsed.error}`));
    onChange(parsed.color);
    setDraft(undefined);
  };

  return (
    <Field
      label={t('settings.metric.hex')}
      value={draft ?? color}
      error={error}
      autoFocus
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={type}
      onSubmitEditing={finish}
      onBlur={finish}
    />
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm + 2 },
  swatch: {
    width: 48,
    height: 48,
    borderWidth: 3,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
