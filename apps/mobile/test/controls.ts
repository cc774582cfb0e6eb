import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { addCleanup } from './harness/cleanup';

/** FlashList's Jest set-up gives every row this height, in a window of nine rows. */
const ROW_HEIGHT = 100;

/** Presses the last enabled match, which is the topmost when a sheet or dialog is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Scrolls the list that contains `element` until the row at `rowIndex` is at the top. */
export function scrollToRow(element, rowIndex: number) {
  const contentOffset = { x: 0, y: rowIndex * ROW_HEIGHT };
  fireEvent.scroll(element, { nativeEvent: { contentOffset } });
}

/** Stops commits from refreshing the screens, to hold a state that lasts a moment on a busy phone. */
export function pauseQueryRefresh() {
  const invalidate = jest.spyOn(QueryClient.prototype, 'invalidateQueries').mockResolvedValue();
  addCleanup(() => invalidate.mockRestore());
}

/** React Native's mock of `AppState` emits no events. */
export function setAppState(appState: 'active' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => {
    for (const [type, listener] of activeCalls) if (type === 'change') listener(appState);
  });
}

export function resumeApp() {
  setAppState('active');
}
