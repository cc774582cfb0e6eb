export { closeDefect, reopenDefect } from './closeDefect';
export * from './defectLists';
export * from './defectStatus';
