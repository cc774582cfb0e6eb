import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { goBack } from '../../ui/ScreenHeader';

interface LeaveGuard {
  /** The user tried to leave, by a button, the back gesture or Android's back button. */
  isConfirming: boolean;
  stay(): void;
  /** Goes back without asking. */
  leave(): void;
}

export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const [step, setStep] = useState<'editing' | 'confirming' | 'leaving'>('editing');
  usePreventRemove(hasUnsavedWork && step !== 'leaving', () => setStep('confirming'));

  // An effect, because the guard lifts only with the next render.
  useEffect(() => {
    if (step === 'leaving') goBack();
  }, [step]);

  return {
    isConfirming: step === 'confirming',
    stay: () => setStep('editing'),
    leave: () => setStep('leaving'),
  };
}
