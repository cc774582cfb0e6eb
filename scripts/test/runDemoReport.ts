import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { readPdf } from '@sitelog/core/test/readPdf';
import { execaNode } from 'execa';

const SCRIPT_FILE = fileURLToPath(new URL('../demoReport.ts', import.meta.url));

/** Runs the command as npm does when it is called from `directory`. */
export async function runDemoReport(directory, commandArguments, env = {}) {
  const result = await execaNode(
    SCRIPT_FILE,
    ['--output-file', 'report.pdf', ...commandArguments],
    {
      nodeOptions: ['--import', 'tsx'],
      env: { INIT_CWD: directory, ...env },
      reject: false,
    },
  );
  return {
    exitCode: result.exitCode,
    stderr: result.stderr,
    readReport: async () =>
      readPdf(await readFile(path.join(directory, 'report.pdf')), { readsImages: true }),
  };
}
