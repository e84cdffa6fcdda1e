import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet } from './sheet';
import { Txt } from './txt';

interface Props {
  title: string;
  body: string;
  action: string;
  /** The sheet closes when this ends, and stays with a message if it throws. */
  onConfirm: () => void | Promise<void>;
  onClose: () => void;
}

/** Asks before something that cannot be undone. Unlike `Alert`, it also works in a browser. */
export function Confirm({ title, body, action, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<'asking' | 'working' | 'failed'>('asking');

  const confirm = async () => {
    setState('working');
    try {
      await onConfirm();
      onClose();
    } catch {
      setState('failed');
    }
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Txt variant="prose">{body}</Txt>
      {state === 'failed' && (
        <Txt tone="danger" role="alert">
          {t('common.failed')}
        </Txt>
      )}
      <Button look="solid" label={action} busy={state === 'working'} onPress={confirm} testID="confirm" />
      <Button look="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
