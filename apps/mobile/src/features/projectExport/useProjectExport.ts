import {
  deleteProjectArchive,
  ExportError,
  exportProject,
  type ExportFailure,
  type ExportProgress,
  type ExportRequest,
  type ProjectArchive,
} from '@sitelog/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAccount, useServices } from '../../shell/servicesContext';

export type ProjectExportFailure = ExportFailure | { kind: 'unknown' };

interface ProjectExport {
  isRunning: boolean;
  progress: ExportProgress | null;
  archive: ProjectArchive | undefined;
  failure: ProjectExportFailure | null;
  start(request: ExportRequest): void;
  /** Starts the failed request again, with `changes`. */
  retry(changes: Partial<ExportRequest>): void;
  /** `isRunning` stays true until the partial archive has been deleted. */
  cancel(): void;
  dismissFailure(): void;
}

/** Leaving the screen cancels the export and deletes its archive. */
export function useProjectExport(): ProjectExport {
  const { clock, keepScreenAwake, playHaptic, reportError } = useServices();
  const { store, files, media } = useAccount();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  /** Not null exactly while an export runs. */
  const controllerRef = useRef<AbortController>(null);

  useEffect(
    () => () => {
      if (controllerRef.current) controllerRef.current.abort();
      else deleteProjectArchive(files).catch(reportError);
    },
    [files, reportError],
  );

  const { mutate, reset, isPending, data, error, variables } = useMutation({
    mutationFn({ request, signal }: { request: ExportRequest; signal: AbortSignal }) {
      const allowScreenSleep = keepScreenAwake();
      const controls = { signal, onProgress: setProgress };
      return exportProject({ store, files, media, clock }, request, controls).finally(() => {
        controllerRef.current = null;
        allowScreenSleep();
      });
    },
    onSuccess: () => playHaptic('success'),
    onError(cause) {
      if (!(cause instanceof ExportError)) reportError(cause);
    },
    meta: { showsOwnError: true },
  });

  function start(request: ExportRequest): void {
    // A double tap must not start a second writer on the same file.
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProgress(null);
    mutate({ request, signal: controllerRef.current.signal });
  }

  return {
    isRunning: isPending,
    progress,
    archive: data,
    failure: error && (error instanceof ExportError ? error.failure : { kind: 'unknown' }),
    start,
    retry: (changes) => variables && start({ ...variables.request, ...changes }),
    cancel: () => controllerRef.current?.abort(),
    dismissFailure: reset,
  };
}
