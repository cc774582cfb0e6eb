import type { ServerContext } from '../context';
import type { App } from '../http/app';

// PLACEHOLDER
export function registerMediaRoutes(_app: App, _context: ServerContext): void {}
