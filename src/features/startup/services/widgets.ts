import type { Service } from '../service';

export const widgetsService: Service = {};
