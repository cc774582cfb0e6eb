export * from './billing';
export * from './capture';
export * from './network';
export * from './printer';
export * from './runtime';
export * from './storage';
export * from './transcriber';
