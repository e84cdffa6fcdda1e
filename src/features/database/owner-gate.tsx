import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Txt } from '@/components/ui/txt';
import { SPACING, useColors } from '@/constants/theme';

import { askForDatabase } from './claim';
import { useOwner } from './owner';

/** Takes the app's place while another browser tab has the database. The app stays mounted, and keeps its screen. */
export function OwnerGate({ children }: { children: ReactNode }) {
  const isElsewhere = useOwner((owner) => owner.isElsewhere);
  return (
    <>
      <View style={isElsewhere ? styles.hidden : styles.app}>{children}</View>
      {isElsewhere && <Elsewhere />}
    </>
  );
}

function Elsewhere() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ScrollView role="main" style={{ backgroundColor: colors.page }} contentContainerStyle={styles.page}>
      <Txt variant="largeTitle" role="heading">
        {t('storage.elsewhere.title')}
      </Txt>
      <Txt variant="prose" tone="quiet">
        {t('storage.elsewhere.body')}
      </Txt>
      <Button look="solid" label={t('storage.elsewhere.takeOver')} onPress={askForDatabase} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { display: 'none' },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
