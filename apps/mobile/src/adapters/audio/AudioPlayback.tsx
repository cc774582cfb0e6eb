import type { ReportError } from '@sitelog/core';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Audio, type AudioTagHandle } from 'react-native-audio-api';

import type { AudioPlaybackProps } from '../../services';
import type { AudioSession } from './audioSession';

export function createAudioPlayback(
  audioSession: AudioSession,
  reportError: ReportError,
): ComponentType<AudioPlaybackProps> {
  return function AudioPlayback({ ref, ...props }: AudioPlaybackProps): ReactNode {
    const { uri, startPositionSec, isPlaying, rate, onProgress, onEnd, onError } = props;
    const audioRef = useRef<AudioTagHandle>(null);
    const [isLoaded, setIsLoaded] = useState(false);

    useImperativeHandle(ref, () => ({
      seekTo: (positionSec) => audioRef.current?.seekToTime(positionSec),
    }));

    // The library loads the file again each time that it ends.
    function handleLoad(): void {
      if (!isLoaded && startPositionSec > 0) audioRef.current?.seekToTime(startPositionSec);
      setIsLoaded(true);
    }

    const handleSessionError = useEffectEvent(onError);

    useEffect(() => {
      const audio = audioRef.current;
      if (!audio || !isLoaded || !isPlaying) return;

      let isCancelled = false;
      const acquisition = audioSession.acquire('playback').then(
        (release) => {
          if (!isCancelled) audio.play();
          return release;
        },
        (error: unknown) => handleSessionError(error),
      );
      return () => {
        isCancelled = true;
        audio.pause();
        acquisition.then((release) => release?.()).catch(reportError);
      };
    }, [isLoaded, isPlaying]);

    return (
      <View style={styles.outsideLayout}>
        <Audio
          ref={audioRef}
          // The library strips `file://` from the source without decoding the rest.
          source={decodeURI(uri)}
          context={audioSession.getPlaybackContext()}
          playbackRate={rate}
          onLoad={handleLoad}
          onPositionChange={onProgress}
          onEnded={onEnd}
          onError={onError}
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({ outsideLayout: { position: 'absolute' } });
