import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';

/** Leaves time for the requests in progress, and then for the 30 s that pg-boss gives its jobs. */
const SHUTDOWN_TIMEOUT_MS = 60_000;

/** Calls `close` and exits after SIGINT, SIGTERM or an uncaught exception. */
export function closeOnSignal(logger: Logger, close: () => Promise<void>): void {
  // pg-boss does not await the query that completes a job, so a database outage rejects a promise
  // that nothing can catch. The job expires and runs again.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'unhandled rejection'));

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: ['unhandledRejection'] },
    async ({ err, signal }) => {
      if (err) logger.fatal({ err }, 'stopping after an uncaught exception');
      else logger.info({ signal }, 'stopping');
      await close();
    },
  );
}
