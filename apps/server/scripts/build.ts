import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import manifest from '../package.json';

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: { main: 'src/main.ts', bergamotWorker: 'src/speech/bergamotWorker.js' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspaces are TypeScript sources, so they are bundled. The rest load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@sitelog/')),
  logLevel: 'info',
});
