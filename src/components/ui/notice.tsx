import type { ReactNode } from 'react';

import { Card } from './card';
import { Txt } from './txt';

interface Props {
  title: string;
  body?: string;
  look?: 'empty' | 'highlighted';
  /** What the owner can do about it. */
  children?: ReactNode;
}

export function Notice({ title, body, look = 'empty', children }: Props) {
  return (
    <Card look={look}>
      <Txt variant="button">{title}</Txt>
      {body ? (
        <Txt variant="prose" tone="quiet">
          {body}
        </Txt>
      ) : null}
      {children}
    </Card>
  );
}
