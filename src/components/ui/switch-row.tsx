import { Host, Switch } from '@expo/ui';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/constants/theme';

import { Row, type RowProps } from './row';
import { Tappable } from './tappable';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the control, so it has a name and a thumb-sized target. The switch only shows its state. */
export function SwitchRow({ value, onChange, disabled, testID, children, ...row }: Props) {
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!value)}
    >
      <Row {...row}>
        {children}
        <View aria-hidden style={styles.picture} ref={makeInert}>
          <Host matchContents colorScheme={colors.scheme} seedColor={colors.accent}>
            <Switch value={value} onValueChange={onChange} />
          </Host>
        </View>
      </Row>
    </Tappable>
  );
}

/** In a browser the switch has an input of its own, which would be a second tab stop. */
function makeInert(view: View | null): void {
  if (view && 'inert' in view) view.inert = true;
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
