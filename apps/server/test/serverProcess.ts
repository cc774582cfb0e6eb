import { execa } from 'execa';

/** Starts Node, and resolves with the first match of `readyPattern` in its output. */
export async function startNodeProcess(nodeArguments, environment, readyPattern) {
  const subprocess = execa(process.execPath, nodeArguments, {
    env: environment,
    reject: false,
    forceKillAfterDelay: false,
  });
  const match = await new Promise((resolve, reject) => {
    let output = '';
    subprocess.stdout.on('data', (bytes) => {
      output += bytes;
      if (readyPattern.test(output)) resolve(output.match(readyPattern));
    });
    subprocess.then(({ stderr }) =>
      reject(new Error(`process ended before it was ready: ${stderr}`)),
    );
  });

  return {
    match,
    /** Sends SIGTERM and resolves with the result of the process. */
    async stop() {
      subprocess.kill();
      return await subprocess;
    },
  };
}
