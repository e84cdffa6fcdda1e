import { sampler } from '@/features/sampling/sampler';
import { createQueue } from '@/metrics/queue';
import { SECOND } from '@/metrics/time';
import type { Figure } from '@/widgets/face';

import type { Notifier } from './notifier';

/** Both systems throttle an app that updates much more often. */
const SHORTEST_STEP_MS = 5 * SECOND;

/** Keeps a notifier in step with the status bar. It listens to the sampler only while it is on. */
export function createMirror(notifier: Notifier, readItems: () => readonly Figure[]) {
  let unlisten: (() => void) | undefined;
  let sentAt = -Infinity;
  const queue = createQueue();

  /** Calls go in turn, so that a slow update cannot follow a clear. A refusal leaves just the app's own strip. */
  const inTurn = (call: () => Promise<void>) => queue(call).catch(() => {});

  function send(step: 'show' | 'update'): Promise<void> {
    sentAt = performance.now();
    return inTurn(() => {
      const items = readItems();
      return items.length > 0 ? notifier[step](items) : notifier.clear();
    });
  }

  return {
    /** `step` is `update` in the background, where a mirror is kept up but not started. */
    start(step: 'show' | 'update'): Promise<void> {
      unlisten ??= sampler.onTick(() => {
        if (sampler.isRunning && performance.now() - sentAt >= SHORTEST_STEP_MS) void send('update');
      });
      return send(step);
    },
    stop(): Promise<void> {
      unlisten?.();
      unlisten = undefined;
      return inTurn(() => notifier.clear());
    },
  };
}
