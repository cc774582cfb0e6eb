import { once } from 'node:events';
import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('secondServerEntry.ts', import.meta.url));

/** Starts a second server, in its own process, on the database and volume of a test server. */
export async function startSecondServer({ databaseUrl, dataDirectory }) {
  const child = fork(ENTRY_PATH, [databaseUrl, dataDirectory], { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') throw new Error('the server process exited before listening');

  return {
    url,
    /** Returns `account` with its requests directed to this process. */
    connectAccount: (account) => ({
      ...account,
      async sendRequest(method, requestPath, body) {
        const isBytes = body instanceof Uint8Array;
        const response = await fetch(url + requestPath, {
          method,
          headers: {
            authorization: `Bearer ${account.session.sessionToken}`,
            'content-type': isBytes ? 'application/octet-stream' : 'application/json',
          },
          body: isBytes ? body : JSON.stringify(body),
        });
        return { status: response.status, body: await response.json() };
      },
    }),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
