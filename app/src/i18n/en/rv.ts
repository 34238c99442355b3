export const rv = {} as const;
