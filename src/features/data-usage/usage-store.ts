import { create } from 'zustand';

import type { Plan } from '@/features/preferences/definitions';
import type { Absence } from '@/metrics/reading';

import { bucketsOf, totalsOf, type Bucket, type Totals } from './buckets';
import { dayOf, monthOf } from './calendar';
import type { Ledger } from './ledger';
import { planStatus, type PlanStatus } from './plan-status';

export interface UsageSummary {
  /** When counting began. */
  since: number;
  day: number;
  /** For example `today.all.total`, `today.cellular.down` and `today.all.atLeast`. */
  today: Totals;
  month: Totals;
  /** Absent without a plan. */
  plan?: PlanStatus;
  /** The ledger's own maps, which change in place: depend on the summary, not on them. */
  days: ReadonlyMap<number, Bucket>;
  hours: ReadonlyMap<number, Bucket>;
}

interface UsageState {
  /** The figures, or the reason that there are none. */
  summary: UsageSummary | Absence;
  saveFailed: boolean;
}

export const useUsage = create<UsageState>(() => ({ summary: 'waiting', saveFailed: false }));

export function summarize(ledger: Ledger, plan: Plan | null, now: number): UsageSummary {
  const { days, hours, state } = ledger;
  const day = dayOf(now);
  return {
    since: state.since ?? now,
    day,
    today: totalsOf(bucketsOf(days, { first: day, end: day + 1 })),
    month: totalsOf(bucketsOf(days, monthOf(day))),
    plan: plan ? planStatus(ledger, plan, now) : undefined,
    days,
    hours,
  };
}
