import { StartupError } from '../../apps/server/src/config/startupError';
import { findChromium } from '../../packages/core/dev/chromium';

/** Fails at start-up with a short message, instead of at the first print. */
export function checkChromium(): void {
  try {
    findChromium();
  } catch (error) {
    throw error instanceof Error ? new StartupError(error.message) : error;
  }
}
