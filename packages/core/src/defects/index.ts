export { closeDefect, getDefectLinks, reopenDefect, type DefectLinks } from './closeDefect';
export * from './defectLists';
export * from './defectStatus';
