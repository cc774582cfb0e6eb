export type { Snippet } from './buildSnippet';
export * from './searchEntries';
export { updateSearchIndex } from './searchIndex';
