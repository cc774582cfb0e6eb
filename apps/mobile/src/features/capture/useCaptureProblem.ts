import { CaptureError, type CaptureErrorCode } from '@sitelog/core';
import { useState } from 'react';

import { useServices } from '../../shell/servicesContext';

export type CaptureProblem = CaptureErrorCode | 'photoFailed' | 'recordingFailed' | 'saveFailed';

export interface ProblemTracker {
  problem: CaptureProblem | null;
  setProblem(problem: CaptureProblem | null): void;
  /** Returns mutation options that record a failure: by its cause if known, else as `fallback`. */
  trackMutation(fallback: CaptureProblem): {
    meta: { showsOwnError: true };
    onMutate(): void;
    onError(error: Error): void;
  };
}

/** Holds the failure of the user's latest action, until their next one. */
export function useCaptureProblem(): ProblemTracker {
  const { reportError } = useServices();
  const [problem, setProblem] = useState<CaptureProblem | null>(null);
  return {
    problem,
    setProblem,
    trackMutation: (fallback) => ({
      meta: { showsOwnError: true },
      onMutate: () => setProblem(null),
      onError(error) {
        if (error instanceof CaptureError) return setProblem(error.code);
        reportError(error);
        setProblem(fallback);
      },
    }),
  };
}
