export type AmountError = 'empty' | 'notAnAmount' | 'ambiguous' | 'unknownUnit' | 'tooLarge';

const LARGEST_BYTES = 1e15;
const LONGEST_INPUT = 32;

const AMOUNT = /^([\d.,' ]*\d[.,]?) ?(\p{L}*)$/u;
const UNIT = /^(?:([kmgt])(i)?[bo]?|(kilo|mega|giga?|tera)(?:bytes?|s)?|b|bytes?)$/;
/** Each way to write a number: its whole part, perhaps in groups of three, then its fraction. */
const NOTATIONS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

function unitSize(unit: string): number | undefined {
  const match = UNIT.exec(unit || 'gb');
  if (!match) return undefined;
  const prefix = (match[1] ?? match[3])?.[0];
  return (match[2] ? 1024 : 1000) ** (prefix ? 'kmgt'.indexOf(prefix) + 1 : 0);
}

/** Reads an amount of data as people type it, into bytes. A bare number is gigabytes. */
export function parseAmount(typed: string): number | AmountError {
  const text = typed.normalize('NFKC').trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();
  if (text === '') return 'empty';
  const [, digits = '', unit = ''] = (text.length <= LONGEST_INPUT && AMOUNT.exec(text)) || [];
  if (digits === '') return 'notAnAmount';

  const [value, otherValue = value] = NOTATIONS.flatMap((notation) => {
    const match = notation.exec(digits);
    return match ? Number(`0${match[1]!.replace(/\D/g, '')}.${match[2] ?? ''}`) : [];
  });
  if (value === undefined) return 'notAnAmount';
  const size = unitSize(unit);
  if (size === undefined) return 'unknownUnit';
  if (otherValue !== value) return 'ambiguous';
  return value * size > LARGEST_BYTES ? 'tooLarge' : Math.round(value * size);
}

/** Text that `parseAmount` reads back as exactly `bytes`. */
export function amountToText(bytes: number): string {
  const texts = ['TB', 'GB', 'TiB', 'GiB', 'MB', 'MiB', 'kB'].flatMap((unit) => {
    const value = Number((bytes / unitSize(unit.toLowerCase())!).toFixed(2));
    return value >= 1 ? `${value} ${unit}` : [];
  });
  return texts.find((text) => parseAmount(text) === bytes) ?? `${bytes} B`;
}

/** Reads "15" or "15th". An empty field is the 1st. */
export function parseCycleDay(typed: string): number | undefined {
  const day = Number(/^(\d{1,2})(?:\.|st|nd|rd|th)?$/i.exec(typed.normalize('NFKC').trim() || '1')?.[1]);
  return day >= 1 && day <= 31 ? day : undefined;
}
