export const diary = {} as const;
