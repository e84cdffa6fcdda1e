import type { Service } from '../service';

export const syncService: Service = {};
