export * from './defectLists';
export * from './defectStatus';
