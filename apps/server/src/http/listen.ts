import { StartupError } from '../config/startupError';
import { getErrorCode } from '../operations/errorCauses';
import type { App } from './app';

const PROBLEMS_BY_CODE: Record<string, string> = {
  EADDRINUSE: 'is already in use. Stop the program that uses it, or set',
  EACCES: 'needs privileges that this process lacks. Set',
};

/** Returns the URL that `app` listens on. `portSetting` names the variable that holds `port`. */
export async function listenOnPort(
  app: App,
  host: string,
  port: number,
  portSetting = 'PORT',
): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (cause) {
    const code = getErrorCode(cause) ?? '';
    if (code === 'EADDRNOTAVAIL' || code === 'ENOTFOUND') {
      throw new StartupError(`Cannot listen on ${host}: it is not an address of this machine.`);
    }
    const problem = PROBLEMS_BY_CODE[code];
    if (!problem) throw cause;
    throw new StartupError(`Port ${port} ${problem} ${portSetting} to another port.`, { cause });
  }
}
