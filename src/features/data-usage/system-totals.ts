import type { Plan } from '@/features/preferences/definitions';
import type { SystemUsage } from '@/features/sources/system-usage';

import { CONNECTIONS, EMPTY_BUCKET, SETTLED, SHORT, type Connection } from './buckets';
import { cycleOf, dayOf, dayStart, monthOf } from './calendar';
import type { Ledger } from './ledger';

/** Android remembers about this many days. */
const MOST_DAYS = 88;

/**
 * Replaces counted days with the system's own totals, back to the start of this month and cycle.
 * The ledger must have just had a reading, or a gap's bytes would be added on top of the totals that hold them.
 */
export async function applySystemTotals(
  ledger: Ledger,
  system: SystemUsage,
  plan: Plan | null,
): Promise<void> {
  const { state } = ledger;
  const { lastAt: now, since, figure, deletedAt = 0 } = state;
  if (now === undefined || since === undefined) return;
  const today = dayOf(now);
  const wanted = Math.min(dayOf(since), monthOf(today).first, cycleOf(today, plan?.cycleDay ?? 1).first);

  const asked = [];
  for (let day = Math.max(wanted, today - MOST_DAYS, dayOf(deletedAt)); day <= today; day++) {
    const counted = ledger.days.get(day) ?? EMPTY_BUCKET;
    if (counted.flags & SETTLED) continue;
    asked.push({
      day,
      counted,
      from: Math.max(dayStart(day), deletedAt),
      to: Math.min(dayStart(day + 1), now),
    });
  }
  const figureDay = asked.find(({ day }) => day === figure?.day);
  const periods = figure && figureDay ? [...asked, { from: figureDay.from, to: figure.at }] : asked;
  const answers = await system.readTotals(periods.map(({ from, to }) => ({ from, to })));

  asked.forEach(({ day, counted, from, to }, index) => {
    const answer = answers[index] ?? {};
    const answered = CONNECTIONS.filter((connection) => answer[connection]);
    if (answered.length === 0) return;
    const isCounted = (connection: Connection) => counted[connection].down + counted[connection].up > 0;
    const isWhole = CONNECTIONS.every((connection) => answer[connection] || !isCounted(connection));
    for (const connection of answered) {
      const { rx, tx } = answer[connection]!;
      // What was counted while the system was answering stays on top.
      ledger.update('days', day, ({ [connection]: latest, flags }) => ({
        [connection]: {
          down: rx + latest.down - counted[connection].down,
          up: tx + latest.up - counted[connection].up,
        },
        flags: flags & ~SHORT[connection],
      }));
    }
    if (!isWhole) return;
    ledger.update('days', day, () => ({ observedMs: to - from, flags: day < today ? SETTLED : 0 }));
    state.since = Math.min(state.since ?? from, from);
  });

  // The figure's own day changed beneath it, so the part of that day that it stands for is measured anew.
  const before = answers[asked.length] ?? {};
  const covered = CONNECTIONS.flatMap((connection) =>
    figure && SHORT[figure.coverage] & SHORT[connection] ? (before[connection] ?? []) : [],
  );
  if (figure && covered.length > 0)
    figure.countedBytes = covered.reduce((sum, { rx, tx }) => sum + rx + tx, 0);
}
