export type { CaptureManager } from './captureManager';
