import { Menu, type MenuProps } from './menu';
import { Row } from './row';

export function PickerRow<Value extends string | number>(menu: MenuProps<Value>) {
  return <Row label={menu.label} reading={<Menu {...menu} />} />;
}
