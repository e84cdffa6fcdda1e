import Search from 'lucide-react-native/icons/search';

import { Field } from './field';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchField(props: Props) {
  return (
    <Field icon={Search} enterKeyHint="search" clearButtonMode="while-editing" maxLength={100} {...props} />
  );
}
