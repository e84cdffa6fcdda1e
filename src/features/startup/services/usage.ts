import type { Service } from '../service';

export const usageService: Service = {};
