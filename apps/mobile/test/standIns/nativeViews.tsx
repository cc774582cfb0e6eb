import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect } from 'react';

import type { AudioPlaybackProps, DatePickerProps, PdfViewProps } from '../../src/services';

/** Tracks the props of the most recently mounted instance of a component. */
function createPropsTracker<Props>(componentName: string) {
  const mountedProps: Props[] = [];
  return {
    useTrackedProps(props: Props) {
      useLayoutEffect(() => {
        mountedProps.push(props);
        return () => void mountedProps.splice(mountedProps.indexOf(props), 1);
      });
    },
    isMounted: () => mountedProps.length > 0,
    getProps() {
      const props = mountedProps.at(-1);
      if (!props) throw new Error(`${componentName} is not mounted`);
      return props;
    },
  };
}

export function createFakePlayback() {
  const { useTrackedProps, isMounted, getProps } =
    createPropsTracker<AudioPlaybackProps>('AudioPlayback');
  const seekTo = jest.fn();

  function AudioPlayback(props: AudioPlaybackProps) {
    useTrackedProps(props);
    useImperativeHandle(props.ref, () => ({ seekTo }));
    const loadFile = useEffectEvent(() => {
      if (!existsSync(fileURLToPath(props.uri))) props.onError(new Error(`no file ${props.uri}`));
    });
    useEffect(() => loadFile(), []);
    return null;
  }

  function getPlayingProps() {
    if (!getProps().isPlaying) throw new Error('AudioPlayback is paused');
    return getProps();
  }

  return {
    AudioPlayback,
    isMounted,
    getProps,
    seekTo,
    playTo: (positionSec: number) => act(() => getPlayingProps().onProgress(positionSec)),
    playToEnd: () => act(() => getPlayingProps().onEnd()),
    fail: () => act(() => getProps().onError(new Error('decoding failed'))),
  };
}

export function createFakePdfView() {
  const { useTrackedProps, isMounted, getProps } = createPropsTracker<PdfViewProps>('PdfView');

  function PdfView(props: PdfViewProps) {
    useTrackedProps(props);
    return null;
  }

  return {
    PdfView,
    isMounted,
    getProps,
    readBytes: () => readFileSync(fileURLToPath(getProps().uri)),
    showPage: (pageIndex: number, pageCount: number) =>
      act(() => getProps().onPageChange(pageIndex, pageCount)),
    fail: () => act(() => getProps().onError(new Error('rendering failed'))),
  };
}

export function createFakeDatePicker() {
  const { useTrackedProps, isMounted, getProps } =
    createPropsTracker<DatePickerProps>('DatePicker');

  function DatePicker(props: DatePickerProps) {
    useTrackedProps(props);
    return null;
  }

  function selectDate(localDate: string) {
    const { minimumDate = localDate, maximumDate = localDate, onSelect } = getProps();
    if (localDate < minimumDate || localDate > maximumDate) {
      throw new Error(`localDate ${localDate} is outside ${minimumDate} to ${maximumDate}`);
    }
    act(() => onSelect(localDate));
  }

  return { DatePicker, isMounted, getProps, selectDate, cancel: () => act(getProps().onCancel) };
}
