export * from './local';
export * from './media';
export * from './sync';
export * from './synced';
