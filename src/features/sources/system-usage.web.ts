export const systemUsage = null;
