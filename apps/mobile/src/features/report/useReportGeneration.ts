import {
  generateReport,
  ReportGenerationError,
  type ReportFailure,
  type ReportProgress,
  type ReportRequest,
} from '@sitelog/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useAccount, useServices } from '../../shell/servicesContext';

export type GenerationFailure = ReportFailure | { kind: 'unknown' };

interface ReportGeneration {
  isRunning: boolean;
  progress: ReportProgress | null;
  failure: GenerationFailure | null;
  start(request: ReportRequest): void;
  /** Stops a running generation, or dismisses its failure. */
  cancel(): void;
}

function toFailure(error: Error | null): GenerationFailure | null {
  if (!error) return null;
  return error instanceof ReportGenerationError ? error.failure : { kind: 'unknown' };
}

/** Generates a report and opens its preview. Leaving the screen cancels it. */
export function useReportGeneration(): ReportGeneration {
  const services = useServices();
  const account = useAccount();
  const [progress, setProgress] = useState<ReportProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn({ request, signal }: { request: ReportRequest; signal: AbortSignal }) {
      const allowScreenSleep = services.keepScreenAwake();
      try {
        return await generateReport({ ...services, ...account }, request, {
          signal,
          onProgress: setProgress,
        });
      } finally {
        allowScreenSleep();
      }
    },
    onError(error) {
      if (!(error instanceof ReportGenerationError)) services.reportError(error);
    },
    meta: { showsOwnError: true },
  });

  function openPreview(reportId: string): void {
    services.playHaptic('success');
    router.replace(`/reports/${reportId}`);
  }

  return {
    // It stays true after success, so that the form does not flash before the preview opens.
    isRunning: mutation.isPending || mutation.isSuccess,
    progress,
    failure: toFailure(mutation.error),
    start(request) {
      // After a double tap, only the second generation is kept.
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setProgress(null);
      mutation.mutate(
        { request, signal: controllerRef.current.signal },
        { onSuccess: openPreview },
      );
    },
    cancel() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
