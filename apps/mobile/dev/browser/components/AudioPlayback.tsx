import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { AudioPlaybackProps } from '../../../src/services';

export function AudioPlayback({ ref, ...props }: AudioPlaybackProps): ReactElement {
  const { uri, startPositionSec, isPlaying, rate, onProgress, onEnd, onError } = props;
  const audioRef = useRef<HTMLAudioElement>(null);

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      if (audioRef.current) audioRef.current.currentTime = positionSec;
    },
  }));

  const handlePlayError = useEffectEvent((error: Error) => {
    // `play` rejects with AbortError when it is paused before it starts.
    if (error.name !== 'AbortError') onError(error);
  });

  useEffect(() => {
    const audio = audioRef.current;
    if (!audio) return;
    audio.playbackRate = rate;
    if (isPlaying) audio.play().catch((error: Error) => handlePlayError(error));
    else audio.pause();
  }, [isPlaying, rate]);

  return (
    <audio
      ref={audioRef}
      src={uri}
      onLoadedMetadata={({ currentTarget }) => (currentTarget.currentTime = startPositionSec)}
      onTimeUpdate={({ currentTarget }) => onProgress(currentTarget.currentTime)}
      onEnded={() => onEnd()}
      onError={({ currentTarget }) => onError(currentTarget.error)}
    />
  );
}
