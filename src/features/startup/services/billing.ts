import type { Service } from '../service';

export const billingService: Service = {};
