import * as v from 'valibot';

import { createParking } from '@/features/preferences/parking';
import { METRIC_IDS } from '@/metrics/catalogue';

const sample = v.object({
  metric: v.picklist(METRIC_IDS),
  sourceId: v.string(),
  label: v.optional(v.string()),
  at: v.number(),
  span: v.number(),
  value: v.number(),
});

export const parkedSamples = createParking('history/parked', v.array(sample));
