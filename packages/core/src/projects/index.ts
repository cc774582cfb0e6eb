export * from './projects';
export * from './projectSummaries';
