import type { Unit } from './catalogue';

export interface UnitChoices {
  tempUnit: 'celsius' | 'fahrenheit';
  netUnit: 'bytes' | 'bits';
}

type StateUnit = Extract<Unit, 'thermalState' | 'chargeState' | 'flag'>;
export type NumberUnit = Exclude<Unit, StateUnit>;

const BYTES = ['B', 'kB', 'MB', 'GB', 'TB', 'PB'] as const;
const BINARY_BYTES = ['B', 'KiB', 'MiB', 'GiB', 'TiB'] as const;
const BYTE_RATES = ['Bps', 'kBps', 'MBps', 'GBps'] as const;
const BIT_RATES = ['bps', 'kbps', 'Mbps', 'Gbps'] as const;
const HERTZ = ['Hz', 'kHz', 'MHz', 'GHz'] as const;

type Ladder = typeof BYTES | typeof BINARY_BYTES | typeof BYTE_RATES | typeof BIT_RATES | typeof HERTZ;
export type UnitSymbol = Ladder[number] | 'percent' | 'celsius' | 'fahrenheit' | 'rpm' | 'count';

/** How a value is shown: `value * factor + offset`, with at most `digits` decimals. */
interface Scale {
  factor: number;
  offset: number;
  digits: number;
  symbol: UnitSymbol;
}

const fixed = (symbol: UnitSymbol, factor = 1, offset = 0): Scale => ({ factor, offset, digits: 0, symbol });

function climb(value: number, ladder: Ladder, base: number, mostDigits: number, startFactor = 1): Scale {
  let factor = startFactor;
  let rung = 0;
  // 999.5 would round to four figures.
  for (; Math.abs(value) * factor >= 999.5 && rung < ladder.length - 1; rung++) factor /= base;
  const shown = Math.abs(value) * factor;
  const digits = rung === 0 || shown >= 99.95 ? 0 : shown >= 9.995 ? 1 : mostDigits;
  return { factor, offset: 0, digits, symbol: ladder[rung]! };
}

/** Picks the prefix and precision for a value. Amounts of data stay in bytes, as carriers bill them. */
export function scaleFor(value: number, unit: NumberUnit, choices: UnitChoices): Scale {
  switch (unit) {
    case 'celsius':
      return choices.tempUnit === 'fahrenheit' ? fixed('fahrenheit', 1.8, 32) : fixed('celsius');
    case 'hertz':
      return climb(value, HERTZ, 1000, 2);
    case 'memoryBytes':
      return climb(value, BINARY_BYTES, 1024, 2);
    case 'diskBytes':
    case 'networkBytes':
      return climb(value, BYTES, 1000, 2);
    case 'diskRate':
      return climb(value, BYTE_RATES, 1000, 1);
    case 'networkRate':
      return choices.netUnit === 'bits'
        ? climb(value, BIT_RATES, 1000, 1, 8)
        : climb(value, BYTE_RATES, 1000, 1);
    default:
      return fixed(unit);
  }
}
