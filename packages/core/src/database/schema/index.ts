export * from './days';
export * from './local';
export * from './media';
export * from './search';
export * from './sync';
export * from './synced';
export * from './syncedTables';
