export const daySheet = {} as const;
