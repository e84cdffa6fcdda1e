import * as v from 'valibot';

import { replySchema } from '@/metrics/protocol';
import type { Part } from '@/metrics/snapshot';

import { createMachine } from '../../e2e/support/machine';
import { createLinuxReaders } from '../linux/readers';
import { readParts } from '../readers';

/** Gives each test a new machine and fake timers. `read` checks every reply as the app does. */
export function withMachine() {
  const bench = {} as ReturnType<typeof createMachine> & {
    read(...parts: Part[]): v.InferOutput<typeof replySchema>;
  };
  beforeEach(() => {
    jest.useFakeTimers();
    const machine = createMachine();
    const readers = createLinuxReaders(machine.root);
    const read = (...parts: Part[]) =>
      v.parse(replySchema, JSON.parse(JSON.stringify(readParts(readers, parts))));
    Object.assign(bench, machine, { read });
  });
  afterEach(() => {
    bench.dispose();
    jest.useRealTimers();
  });
  return bench;
}
