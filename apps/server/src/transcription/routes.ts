import type { ServerContext } from '../context';
import type { App } from '../http/app';

// PLACEHOLDER
export function registerTranscriptionRoutes(_app: App, _context: ServerContext): void {}
