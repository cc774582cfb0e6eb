// The entry of the translation thread. It is JavaScript so that Node runs it without a build.
import { readFileSync } from 'node:fs';
import nodeModule from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

// Bergamot's worker is CommonJS inside a package marked as ESM, so Node cannot import it.
const requireModule = nodeModule.createRequire(import.meta.url);
const workerFile = requireModule.resolve(
  '@browsermt/bergamot-translator/worker/translator-worker.js',
);
const runWorker = compileFunction(readFileSync(workerFile, 'utf8'), [
  'require',
  '__filename',
  '__dirname',
]);
runWorker(requireModule, workerFile, path.dirname(workerFile));

// Its own loader of the WASM file fails on a path that contains a space.
globalThis.self.fetch = async (url) =>
  new Response(readFileSync(url), { headers: { 'content-type': 'application/wasm' } });
