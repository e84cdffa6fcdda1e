import type { ReactNode } from 'react';

import { Txt, type TextVariant } from './txt';

interface Props {
  shown: { number: ReactNode; unit: ReactNode };
  variant?: TextVariant;
  testID?: string;
}

/** A big number with its small unit. */
export function Amount({ shown, variant = 'number', testID }: Props) {
  return (
    <Txt variant={variant} testID={testID} numberOfLines={1} adjustsFontSizeToFit>
      {shown.number}
      <Txt variant="strong" tone="quiet" maxFontSizeMultiplier={1.3}>
        {shown.unit}
      </Txt>
    </Txt>
  );
}
