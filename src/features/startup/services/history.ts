import type { Service } from '../service';

export const historyService: Service = {};
