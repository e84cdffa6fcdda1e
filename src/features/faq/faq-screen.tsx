import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Tappable } from '@/components/ui/tappable';
import { Txt } from '@/components/ui/txt';
import { SPACING, useColors } from '@/constants/theme';

import { search, type Entry } from './search';

export function FaqScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const entries = Object.entries(t('faq.entries', { returnObjects: true })).map(([id, entry]) => ({
    id,
    ...entry,
  }));
  const found = search(entries, query);

  return (
    <Screen title={t('faq.title')}>
      <SearchField label={t('faq.search')} value={query} onChangeText={setQuery} testID="faq-search" />
      {found.length === 0 ? (
        <Notice title={t('faq.none.title')} body={t('faq.none.body')}>
          <Button label={t('faq.none.action')} onPress={() => setQuery('')} />
        </Notice>
      ) : (
        <View>
          {found.map((entry) => (
            <Question key={entry.id} {...entry} />
          ))}
        </View>
      )}
    </Screen>
  );
}

function Question({ id, question, answer }: Entry) {
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <View style={[styles.entry, { borderColor: colors.hairline }]}>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} testID={`faq-${id}`}>
        <Row label={question}>
          <Chevron size={18} color={colors.quiet} />
        </Row>
      </Tappable>
      {isOpen && (
        <Txt variant="prose" tone="quiet" selectable style={styles.answer}>
          {answer}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: SPACING.xs, borderBottomWidth: 1 },
  answer: { paddingBottom: SPACING.md },
});
