export type { MediaDownloader } from './mediaDownloader';
export type { StoredFile } from './storedFiles';
