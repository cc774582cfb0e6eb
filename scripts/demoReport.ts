import { exitWithError } from '../apps/server/src/config/startupError';
import { parseOptions } from './demoReport/options';

const options = parseOptions();
// Loading the server takes seconds, which a mistake in the options should not wait for.
const { runDemo } = await import('./demoReport/runDemo');
await runDemo(options).catch(exitWithError);
