import type { TestProject } from 'vitest/node';

import { obtainPreview } from './support/devProcess';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

/** Starts one `npm run dev` for all browser tests, unless `PREVIEW_URL` names a running one. */
export default async function setUpPreview(project: TestProject) {
  const preview = await obtainPreview(process.env.PREVIEW_URL);
  project.provide('previewUrl', preview.url);
  return preview.stop;
}
