export const overseer = {} as const;
