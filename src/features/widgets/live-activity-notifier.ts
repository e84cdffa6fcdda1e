import { createURL } from 'expo-linking';
import { createLiveActivity } from 'expo-widgets';

import { MINUTE } from '@/metrics/time';
import type { Figure, MirrorFace } from '@/widgets/face';
import { swiftActivity } from '@/widgets/swift-activity';

import { asOf, type Notifier } from './notifier';

/** What fits across the lock screen, and keeps the state under ActivityKit's 4 kB. */
const MOST_ITEMS = 5;
const LONGEST_LABEL = 32;
const FRESH_MS = 15 * MINUTE;

const staleDate = () => new Date(Date.now() + FRESH_MS);

function faceOf(items: readonly Figure[]): MirrorFace {
  const shorten = ({ label, text }: Figure) => ({ label: [...label].slice(0, LONGEST_LABEL).join(''), text });
  return { items: items.slice(0, MOST_ITEMS).map(shorten), asOf: asOf(Date.now()) };
}

/** An activity outlives the app, and iOS ends it after 8 hours, so each call asks which are running. */
export function createLiveActivityNotifier(): Notifier {
  const factory = createLiveActivity('StatusMirror', swiftActivity);

  async function update(items: readonly Figure[]) {
    for (const activity of factory.getInstances()) await activity.update(faceOf(items), staleDate());
  }

  return {
    async show(items) {
      if (factory.getInstances().length > 0) await update(items);
      else factory.start(faceOf(items), createURL('/'), staleDate());
    },
    update,
    async clear() {
      for (const activity of factory.getInstances()) await activity.end('immediate');
    },
  };
}
