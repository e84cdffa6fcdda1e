import { connectSurfaces } from '@/features/widgets/connect-surfaces';
import { createSurfaces } from '@/features/widgets/surfaces';

import type { Service } from '../service';

let outside: ReturnType<typeof connectSurfaces> | undefined;

export const widgetsService: Service = {
  launch() {
    const surfaces = createSurfaces();
    if (surfaces) outside = connectSurfaces(surfaces);
  },
  resume: () => void outside?.showMirror(),
  flush: () => outside?.redraw(),
};
