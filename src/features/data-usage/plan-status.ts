import type { Plan } from '@/features/preferences/definitions';
import { DAY } from '@/metrics/time';

import { bucketsOf, totalsOf } from './buckets';
import { cycleOf, dayOf, dayStart } from './calendar';
import type { Ledger } from './ledger';
import type { CarrierFigure } from './ledger-state';

/** The share of the allowance from which the owner is warned. */
export const WARNING_PERCENT = 80;

export interface PlanStatus extends Plan {
  used: number;
  /** Never below 0. */
  left: number;
  /** Of the allowance. It can pass 100. */
  percent: number;
  /** `used` is a lower bound, so `left` and `perDay` are upper bounds. */
  atLeast: boolean;
  /** Today included. */
  daysLeft: number;
  /** What may be used on each of the days that are left. */
  perDay: number;
  /** The usage at the cycle's end at the observed pace. Absent until 24 hours of it have been observed. */
  forecast?: number;
  startsAt: number;
  endsAt: number;
  /** The carrier's figure, while one applies. */
  figure?: Pick<CarrierFigure, 'bytes' | 'at'>;
}

export function planStatus({ days, state }: Ledger, plan: Plan, now: number): PlanStatus {
  const { connection, allowanceBytes } = plan;
  const today = dayOf(now);
  const cycle = cycleOf(today, plan.cycleDay);
  const totals = totalsOf(bucketsOf(days, cycle));
  let { total: used, atLeast } = totals[connection];

  const applies = state.figure?.cycleStart === cycle.first && state.figure.coverage === connection;
  const figure = applies ? state.figure : undefined;
  if (figure) {
    const later = totalsOf(bucketsOf(days, { first: figure.day, end: cycle.end }))[connection];
    used = figure.bytes + Math.max(0, later.total - figure.countedBytes);
    atLeast = figure.short && later.atLeast;
  }

  const endsAt = dayStart(cycle.end);
  const left = Math.max(0, allowanceBytes - used);
  const daysLeft = cycle.end - today;
  const pace = totals[connection].total / totals.observedMs;
  return {
    ...plan,
    used,
    left,
    percent: (used * 100) / allowanceBytes,
    atLeast,
    daysLeft,
    perDay: left / daysLeft,
    forecast: totals.observedMs >= DAY ? used + pace * (endsAt - now) : undefined,
    startsAt: dayStart(cycle.first),
    endsAt,
    figure,
  };
}

export function carrierFigure({ days }: Ledger, plan: Plan, bytes: number, at: number): CarrierFigure {
  const day = dayOf(at);
  return {
    bytes,
    at,
    day,
    cycleStart: cycleOf(day, plan.cycleDay).first,
    coverage: plan.connection,
    countedBytes: totalsOf(bucketsOf(days, { first: day, end: day + 1 }))[plan.connection].total,
    short: false,
  };
}
