import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { PARTS } from '@/metrics/snapshot';

import { withMachine } from '../testing/linux-machine';

const machine = withMachine();

function everyFile() {
  machine.setTemperature(50);
  machine.setFans([900]);
  machine.setBattery({});
  machine.setGpu(5);
  machine.write('proc/uptime', '10.00 20.00');
  machine.write('sys/block/zram0/mm_stat', '3 2 1');
  return readdirSync(machine.root, { recursive: true })
    .filter((path) => statSync(join(machine.root, path)).isFile())
    .sort()
    .map((path) => ({ path, text: readFileSync(join(machine.root, path), 'utf8') }));
}

test('no damage to a file gives a reply that the app would refuse, or makes a reader throw', () => {
  const files = everyFile();
  const junk = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', '-', ' -1 ', 'NaN', '1e999', '9'.repeat(20), '9'.repeat(400), '\n', ':', '\0'),
  );
  const damage = fc.tuple(fc.constantFrom(...files), fc.nat(), fc.nat(60), junk);
  fc.assert(
    fc.property(fc.array(damage, { minLength: 1, maxLength: 6 }), (damages) => {
      for (const [{ path, text }, at, cut, inserted] of damages) {
        machine.write(
          path,
          text.slice(0, at % text.length) + inserted + text.slice((at % text.length) + cut),
        );
      }
      jest.advanceTimersByTime(5000);
      const details = Object.values(machine.read(...PARTS).missing).flatMap(({ detail }) => detail ?? []);
      expect(details.filter((detail) => !detail.startsWith('Nothing usable'))).toEqual([]);
      for (const [{ path, text }] of damages) machine.write(path, text);
    }),
  );
});

test.each([' ', '1', '1 ', '\n'])('a megabyte of %j in every file does not hang', (unit) => {
  for (const { path } of everyFile()) machine.write(path, `x${unit.repeat(2 ** 20)}x`);
  expect(machine.read(...PARTS).cpu).toBeUndefined();
});
