import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts one server for all test files. It has its own process, because it is an ES module. */
export default async function startServerProcess() {
  const serverProcess = fork(path.join(__dirname, 'serverProcess.mts'), {
    execArgv: ['--import', 'tsx'],
  });
  const failOnExit = once(serverProcess, 'exit').then(([exitCode]) => {
    throw new Error(`test server exited with code ${exitCode}`);
  });
  const [apiUrl] = await Promise.race([once(serverProcess, 'message'), failOnExit]);
  process.env.TEST_API_URL = apiUrl;
  globalThis.serverProcess = serverProcess;
}
