/** Format 1 of the data usage tables, one statement each. */
export const USAGE_TABLES: string[] = [];
