export const projectExport = {} as const;
