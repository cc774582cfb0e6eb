import type { ReportError } from '@sitelog/core';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function keepScreenAwake(reportError: ReportError): () => void {
  // The screen stays on while any tag is active, so callers do not release each other's lock.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(reportError);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(reportError);
}
