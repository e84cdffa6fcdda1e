import { StyleSheet, View } from 'react-native';

import { Row, type RowProps } from './row';
import { SwitchMark } from './switch-mark';
import { Tappable } from './tappable';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the control, so it has a name and a thumb-sized target. The switch only shows its state. */
export function SwitchRow({ value, onChange, disabled, testID, children, ...row }: Props) {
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
        <View aria-hidden style={styles.picture}>
          <SwitchMark value={value} onChange={onChange} />
        </View>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
