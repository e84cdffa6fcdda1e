import type { Shown } from '@/locales/format';

import { Txt, type TextVariant } from './txt';

interface Props {
  shown: Shown;
  variant?: TextVariant;
  testID?: string;
}

/** A big number with its small unit. */
export function Amount({ shown, variant = 'number', testID }: Props) {
  return (
    <Txt variant={variant} testID={testID} numberOfLines={1} adjustsFontSizeToFit>
      {shown.number}
      <Txt variant="strong" tone="quiet">
        {shown.unit}
      </Txt>
    </Txt>
  );
}
