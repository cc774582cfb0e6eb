import type { App } from './app';

const IDLE_CHECK_INTERVAL_MS = 100;
/** A request that is cut off after this loses nothing: phones repeat it, and resume uploads. */
const DRAIN_TIMEOUT_MS = 10_000;

/**
 * Node closes idle connections only once, when the shutdown starts. One that falls idle later, or
 * a stalled upload, would hold up `app.close` until its own timeout.
 */
export function drainConnectionsOnClose(app: App): void {
  let idleCheck: NodeJS.Timeout | undefined;
  let deadline: NodeJS.Timeout | undefined;

  app.addHook('preClose', async () => {
    idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(idleCheck);
    clearTimeout(deadline);
  });
}
