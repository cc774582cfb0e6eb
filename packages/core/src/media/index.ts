export { getProjectStorage, setProjectKept, type ProjectStorage } from './keptProjects';
export type { MediaDownloader } from './mediaDownloader';
export type { StoredFile } from './storedFiles';
