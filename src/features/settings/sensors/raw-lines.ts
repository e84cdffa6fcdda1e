import { formatNumber } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { isSensorPart, type Part, type Snapshot } from '@/metrics/snapshot';

/** `name` is the source's own word for the value. `isLong` marks a value made of several fields. */
interface RawLine {
  name: string;
  value: string;
  isLong: boolean;
}

const fieldsOf = (record: object) => Object.entries(record).filter(([, value]) => value !== undefined);

function textOf(value: unknown): string {
  if (typeof value === 'number') return formatNumber(value, 2);
  if (Array.isArray(value)) return value.map(textOf).join(' / ');
  if (typeof value !== 'object' || value === null) return String(value);
  // No-break spaces keep a field and its separator together when the line wraps.
  return fieldsOf(value)
    .map(([name, field]) => `${name}\u00a0${textOf(field)}`)
    .join('\u00a0· ');
}

const line = (name: string, value: unknown): RawLine => ({
  name,
  value: textOf(value),
  isLong: typeof value === 'object',
});

/** One line for each value of a part, and for each of its cores, disks, interfaces or sensors. */
export function rawLines(snapshot: Snapshot, part: Part): RawLine[] {
  if (isSensorPart(part)) {
    return snapshot.samples
      .filter(({ kind }) => kind === part)
      .map(({ label, sourceId, value, unit }) =>
        line(label || sourceId, value === null ? i18n.t('common.noValue') : `${textOf(value)} ${unit}`),
      );
  }
  const raw = snapshot[part];
  if (typeof raw !== 'object') return raw ? [line(part, raw)] : [];
  return fieldsOf(raw).flatMap(([name, value]) =>
    Array.isArray(value)
      ? value.map(({ id, ...counters }: { id: string }) => line(name === 'cores' ? part + id : id, counters))
      : line(name, value),
  );
}
