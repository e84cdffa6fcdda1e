import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TARGET, useColors } from '@/constants/theme';

import type { Option } from './option';
import { Tappable, type TappableProps } from './tappable';
import { Txt } from './txt';

interface Props extends TappableProps {
  option: Option<unknown>;
  isChosen: boolean;
  iconOnly?: boolean;
}

/** One radio button of `Chips` or `Segments`. */
export function OptionButton({ option, isChosen, iconOnly, style, ...rest }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { label, icon: Icon, locked, testID } = option;
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={locked ? t('common.needsPro', { name: label }) : label}
      testID={testID}
      style={[styles.option, style]}
      {...rest}
    >
      {Icon && <Icon size={17} color={colors.text} />}
      {!iconOnly && <Txt maxFontSizeMultiplier={1.4}>{label}</Txt>}
      {locked && <Lock size={11} color={colors.quiet} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
