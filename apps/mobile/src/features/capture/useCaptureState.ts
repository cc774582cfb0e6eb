import type { CaptureState } from '@sitelog/core';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/servicesContext';

/** Re-renders only when the selected value changes. `levels` does so ten times a second. */
export function useCaptureState<Value>(select: (state: CaptureState) => Value): Value {
  return useStore(useAccount().capture.state, select);
}
