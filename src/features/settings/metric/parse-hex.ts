import { colord } from 'colord';

/** Reads a hex colour as people type it: with or without `#`, short or long, in any case, with stray spaces. */
export function parseHex(typed: string): { color: string } | { error: 'digits' | 'length' } {
  const digits = typed
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/^(#+|0x)/i, '');
  if (/[^0-9a-f]/i.test(digits)) return { error: 'digits' };
  if (digits.length !== 3 && digits.length !== 6) return { error: 'length' };
  return { color: colord(`#${digits}`).toHex() };
}
