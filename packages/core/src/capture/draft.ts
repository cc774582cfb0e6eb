// PLACEHOLDER
export type DraftContent = Record<string, unknown>;
