import { useEffect } from 'react';

import { chooseStepFree, restoreStepFree, useWalking } from '../stores/walking';
import { toastError } from '../utils/toast';

const choose = (stepFree) =>
  chooseStepFree(stepFree).catch(() =>
    toastError(new Error('We could not save your step-free choice for next time.')),
  );

/** `[stepFree, choose]`, remembered on the phone. It is null for the moment that reading it takes. */
export function useStepFree() {
  useEffect(() => {
    restoreStepFree();
  }, []);
  return [useWalking((state) => state.stepFree), choose];
}
