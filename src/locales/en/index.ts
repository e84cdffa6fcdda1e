import { bluetooth } from './bluetooth';
import { common } from './common';
import { dashboard } from './dashboard';
import { detail } from './detail';
import { faq } from './faq';
import { graphs } from './graphs';
import { helper } from './helper';
import { metrics } from './metrics';
import { pro } from './pro';
import { sensors } from './sensors';
import { settings } from './settings';
import { statusBar } from './status-bar';
import { storage } from './storage';
import { sync } from './sync';
import { usage } from './usage';
import { widgets } from './widgets';

export const en = {
  bluetooth,
  common,
  dashboard,
  detail,
  faq,
  graphs,
  helper,
  metrics,
  pro,
  sensors,
  settings,
  statusBar,
  storage,
  sync,
  usage,
  widgets,
};
