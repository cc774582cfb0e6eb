import type { AutomaticStopReason } from '@sitelog/core';
import { MAX_CLIP_DURATION_SEC } from '@sitelog/protocol';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount, useServices } from '../../shell/servicesContext';
import { useMicrophoneStatusQuery } from './queries';
import type { ProblemTracker } from './useCaptureProblem';
import { useCaptureState } from './useCaptureState';

const WARNING_DURATION_SEC = 30;

export interface Recording {
  isRecording: boolean;
  /** The clip is about to reach its limit. */
  isEnding: boolean;
  isMicrophoneDenied: boolean;
  automaticStopReason: AutomaticStopReason | null;
  start(): void;
  stop(): void;
}

export function useRecording(projectId: string, { trackMutation }: ProblemTracker): Recording {
  const { capture } = useAccount();
  const { permissions, playHaptic, keepScreenAwake } = useServices();
  const { data: microphoneStatus } = useMicrophoneStatusQuery();
  // Android goes on reporting `undetermined` after a refusal.
  const [wasRefused, setWasRefused] = useState(false);
  const isRecording = useCaptureState((state) => state.recordingProjectId === projectId);
  const automaticStopReason = useCaptureState((state) =>
    state.recordingProjectId === null ? state.automaticStopReason : null,
  );
  const isEnding = useCaptureState(
    (state) => state.elapsedSec >= MAX_CLIP_DURATION_SEC - WARNING_DURATION_SEC,
  );

  const startMutation = useMutation({
    ...trackMutation('recordingFailed'),
    async mutationFn() {
      const isGranted = (await permissions.request('microphone')) === 'granted';
      setWasRefused(!isGranted);
      if (!isGranted) return;
      // iOS suppresses haptics once the microphone is open.
      playHaptic('start');
      await capture.startRecording(projectId);
    },
  });
  const stopMutation = useMutation({
    ...trackMutation('recordingFailed'),
    mutationFn: () => capture.stopRecording(),
    onSuccess: () => playHaptic('stop'),
  });

  useEffect(() => (isRecording ? keepScreenAwake() : undefined), [isRecording, keepScreenAwake]);

  useEffect(() => {
    if (isEnding || automaticStopReason) playHaptic('warning');
  }, [isEnding, automaticStopReason, playHaptic]);

  return {
    isRecording,
    isEnding,
    isMicrophoneDenied: wasRefused ? microphoneStatus !== 'granted' : microphoneStatus === 'denied',
    automaticStopReason,
    start: () => startMutation.mutate(),
    stop: () => stopMutation.mutate(),
  };
}
