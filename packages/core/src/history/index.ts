export * from './entryHistory';
