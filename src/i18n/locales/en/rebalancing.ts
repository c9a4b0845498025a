export const rebalancing = {} as const;
