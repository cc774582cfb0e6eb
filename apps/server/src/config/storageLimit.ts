export const GIGABYTE = 1e9;
export const DEFAULT_STORAGE_LIMIT_GB = 200;
