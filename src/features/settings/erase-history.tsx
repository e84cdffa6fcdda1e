import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/confirm';
import { useHistory } from '@/features/history/history';
import { SHARED_KINDS } from '@/features/history/rollup-exchange';
import { usePreference } from '@/features/preferences/preferences';
import { KIND_IDS, type Kind } from '@/metrics/kinds';

/** Deletes one kind's history, or all of it, after asking. */
export function EraseHistory({ kind }: { kind?: Kind }) {
  const { t } = useTranslation();
  const history = useHistory((state) => state.history);
  const isSyncing = usePreference('syncEnabled') && (!kind || SHARED_KINDS.includes(kind));
  const [isAsking, setAsking] = useState(false);
  const words = kind ? 'settings.eraseOne' : 'settings.eraseAll';
  return (
    <>
      <Button
        look="danger"
        label={t(`${words}.action`)}
        disabled={!history}
        onPress={() => setAsking(true)}
      />
      {isAsking && history && (
        <Confirm
          title={t(`${words}.title`, { name: kind ? t(`metrics.kinds.${kind}`) : '' })}
          body={t(isSyncing ? 'settings.eraseSynced' : `${words}.body`)}
          action={t(`${words}.action`)}
          onConfirm={() => history.erase(kind ? [kind] : KIND_IDS)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
