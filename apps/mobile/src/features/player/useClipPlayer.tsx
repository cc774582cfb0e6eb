import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';

import type { AudioPlaybackHandle } from '../../services';
import { useServices } from '../../shell/servicesContext';
import { useFileUriQuery, type FileSource } from '../media/queries';
import { findCursor, START_CURSOR, sumDurations } from './clipCursor';

export interface PlayableClip {
  source: FileSource;
  durationSec: number;
}

export interface ClipPlayer {
  status: 'paused' | 'loading' | 'playing' | 'notDownloaded' | 'failed';
  /** Counted from the start of the first clip. */
  positionSec: number;
  durationSec: number;
  togglePlayback(): void;
  seekTo(positionSec: number): void;
  /** Plays the sound and draws nothing. The caller renders it. */
  playback: ReactNode;
}

/** Plays `clips` as one recording. The calling component re-renders as the position moves. */
export function useClipPlayer(clips: PlayableClip[], rate = 1): ClipPlayer {
  const { AudioPlayback, reportError } = useServices();
  const isFocused = useIsFocused();
  const playbackRef = useRef<AudioPlaybackHandle>(null);
  const [cursor, setCursor] = useState(START_CURSOR);
  const [intent, setIntent] = useState<'idle' | 'play' | 'pause' | 'failed'>('idle');
  if (intent === 'play' && !isFocused) setIntent('pause');

  const isActive = intent === 'play' || intent === 'pause';
  const uriQuery = useFileUriQuery(isActive ? (clips[cursor.clipIndex]?.source ?? null) : null);

  function getStatus(): ClipPlayer['status'] {
    if (intent === 'failed') return 'failed';
    if (intent !== 'play') return 'paused';
    if (uriQuery.data) return 'playing';
    return uriQuery.errorUpdateCount > 0 ? 'notDownloaded' : 'loading';
  }

  function playNextClip(): void {
    const clipIndex = cursor.clipIndex + 1;
    setCursor(clipIndex < clips.length ? { clipIndex, offsetSec: 0 } : START_CURSOR);
    if (clipIndex === clips.length) setIntent('idle');
  }

  return {
    status: getStatus(),
    positionSec: sumDurations(clips.slice(0, cursor.clipIndex)) + cursor.offsetSec,
    durationSec: sumDurations(clips),
    togglePlayback: () => setIntent(intent === 'play' ? 'pause' : 'play'),
    seekTo(positionSec) {
      const target = findCursor(clips, positionSec);
      if (target.clipIndex === cursor.clipIndex) playbackRef.current?.seekTo(target.offsetSec);
      setCursor(target);
    },
    playback: uriQuery.data && (
      <AudioPlayback
        key={uriQuery.data}
        ref={playbackRef}
        uri={uriQuery.data}
        startPositionSec={cursor.offsetSec}
        isPlaying={intent === 'play'}
        rate={rate}
        onProgress={(offsetSec) => setCursor({ clipIndex: cursor.clipIndex, offsetSec })}
        onEnd={playNextClip}
        onError={(error) => {
          reportError(error);
          setIntent('failed');
        }}
      />
    ),
  };
}
