import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Block } from '@/components/ui/block';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Note, Txt } from '@/components/ui/txt';
import { PLAN_CONNECTIONS } from '@/features/preferences/definitions';
import { setPreference, usePreference } from '@/features/preferences/preferences';
import { systemUsage } from '@/features/sources/system-usage';

import { draftOf, readDraft, type DraftErrors } from './plan-form';
import { UsageAccessRow } from './usage-access-row';
import { usageCounter } from './usage-counter';
import { useUsage } from './usage-store';
import { coverageName, formatBytes } from './usage-text';

const FIELDS = ['allowance', 'cycleDay', 'figure'] as const;

export function PlanSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const saved = usePreference('plan');
  const figureBytes = useUsage(({ summary }) =>
    typeof summary === 'string' ? undefined : summary.plan?.figure?.bytes,
  );
  const [draft, setDraft] = useState(() => draftOf(saved));
  const [errors, setErrors] = useState<DraftErrors>({});
  const [stage, setStage] = useState<'editing' | 'saving' | 'failed' | 'leaving'>('editing');
  const allowance = useRef<TextInput>(null);
  const cycleDay = useRef<TextInput>(null);
  const figure = useRef<TextInput>(null);

  const succeeds = async (work: Promise<void>) => {
    setStage('saving');
    const outcome = await work.then(
      () => 'editing' as const,
      () => 'failed' as const,
    );
    setStage(outcome);
    return outcome !== 'failed';
  };

  const save = async () => {
    const read = readDraft(draft);
    setErrors(read.errors);
    const wrong = FIELDS.find((name) => read.errors[name]);
    // Focus also brings the message into view.
    if (wrong) ({ allowance, cycleDay, figure })[wrong].current?.focus();
    if (!read.plan) return;
    if (
      read.figureBytes !== undefined &&
      !(await succeeds(usageCounter.setFigure(read.plan, read.figureBytes)))
    ) {
      return;
    }
    setPreference('plan', read.plan);
    onClose();
  };

  const remove = () => {
    setPreference('plan', null);
    onClose();
  };

  const field = (name: (typeof FIELDS)[number]) => ({
    label: t(`usage.form.${name}`),
    value: draft[name],
    error: errors[name] && t(`usage.form.errors.${errors[name]}`),
    testID: `plan-${name}`,
    // react-native-web does not know `submitBehavior`.
    blurOnSubmit: false,
    onChangeText(text: string) {
      setDraft({ ...draft, [name]: text });
      setErrors({ ...errors, [name]: undefined });
    },
  });

  if (stage === 'leaving') {
    return (
      <Sheet title={t('usage.plan.title')} onClose={() => setStage('editing')}>
        <Txt variant="prose" role="alert">
          {t('usage.form.discardQuestion')}
        </Txt>
        <Button look="solid" label={t('usage.form.keep')} onPress={() => setStage('editing')} />
        <Button look="danger" label={t('usage.form.discard')} onPress={onClose} />
      </Sheet>
    );
  }

  const isChanged = JSON.stringify(draft) !== JSON.stringify(draftOf(saved));
  return (
    <Sheet title={t('usage.plan.title')} onClose={isChanged ? () => setStage('leaving') : onClose}>
      <Field
        {...field('allowance')}
        ref={allowance}
        onSubmitEditing={save}
        placeholder={t('usage.form.allowanceHint')}
      />
      <Field
        {...field('cycleDay')}
        ref={cycleDay}
        onSubmitEditing={save}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Block label={t('usage.form.connection')}>
        <Chips
          label={t('usage.form.connection')}
          options={PLAN_CONNECTIONS.map((value) => ({ value, label: coverageName(value) }))}
          value={draft.connection}
          onChange={(connection) => setDraft({ ...draft, connection })}
        />
      </Block>
      <Field
        {...field('figure')}
        ref={figure}
        onSubmitEditing={save}
        placeholder={t('usage.form.figureHint')}
      />
      <Note>{t('usage.form.figureNote')}</Note>
      {saved && figureBytes !== undefined && (
        <Button
          label={t('usage.form.dropFigure', { amount: formatBytes(figureBytes) })}
          onPress={() => void succeeds(usageCounter.setFigure(saved, undefined))}
        />
      )}
      {systemUsage && <UsageAccessRow system={systemUsage} />}
      {stage === 'failed' && (
        <Txt tone="danger" role="alert">
          {t('common.failed')}
        </Txt>
      )}
      <Button
        look="solid"
        label={t('usage.form.save')}
        busy={stage === 'saving'}
        onPress={save}
        testID="plan-save"
      />
      {saved && <Button look="danger" label={t('usage.form.remove')} onPress={remove} />}
    </Sheet>
  );
}
