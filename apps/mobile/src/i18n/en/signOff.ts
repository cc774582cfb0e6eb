export const signOff = {} as const;
