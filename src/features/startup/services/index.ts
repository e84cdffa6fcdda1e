import type { Service } from '../service';
import { appearanceService } from './appearance';
import { billingService } from './billing';
import { historyService } from './history';
import { samplingService } from './sampling';
import { syncService } from './sync';
import { usageService } from './usage';
import { widgetsService } from './widgets';

/** Each step runs down this list, so widgets and sync see what history and usage have saved. */
export const SERVICES: readonly Service[] = [
  appearanceService,
  billingService,
  samplingService,
  historyService,
  usageService,
  widgetsService,
  syncService,
];
