export const graphs = { noData: 'No data' } as const;
