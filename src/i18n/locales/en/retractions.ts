export const retractions = {} as const;
