export const gpr = {} as const;
