import { Platform } from 'react-native';

import type { Plan } from '@/features/preferences/definitions';

import { amountToText, parseAmount, parseCycleDay, type AmountError } from './plan-input';

export interface PlanDraft {
  allowance: string;
  cycleDay: string;
  connection: Plan['connection'];
  figure: string;
}

export type DraftErrors = Partial<Record<keyof PlanDraft, AmountError | 'zero' | 'cycleDay'>>;

export function draftOf(plan: Plan | null): PlanDraft {
  return {
    allowance: plan ? amountToText(plan.allowanceBytes) : '',
    cycleDay: String(plan?.cycleDay ?? 1),
    connection: plan?.connection ?? (Platform.OS === 'web' ? 'all' : 'cellular'),
    figure: '',
  };
}

/** There is a `plan` only when every field could be read. */
export function readDraft(draft: PlanDraft): { plan?: Plan; figureBytes?: number; errors: DraftErrors } {
  const allowanceBytes = parseAmount(draft.allowance) || 'zero';
  const cycleDay = parseCycleDay(draft.cycleDay);
  const figure = parseAmount(draft.figure);
  const errors: DraftErrors = {
    allowance: typeof allowanceBytes === 'string' ? allowanceBytes : undefined,
    cycleDay: cycleDay ? undefined : 'cycleDay',
    figure: typeof figure === 'string' && figure !== 'empty' ? figure : undefined,
  };
  if (typeof allowanceBytes === 'string' || !cycleDay || errors.figure) return { errors };
  return {
    plan: { allowanceBytes, cycleDay, connection: draft.connection },
    figureBytes: typeof figure === 'number' ? figure : undefined,
    errors,
  };
}
