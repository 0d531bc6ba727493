import { useEffect } from 'react';
import { useActionContext } from './useActionContext';

/** Consumes Android's back button while the component is mounted and isEnabled. */
export function useBackPress(onPress, { isEnabled = true } = {}) {
  const { backHandler } = useActionContext().services;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return backHandler.subscribeToPress(() => {
      onPress?.();
      return true;
    });
  }, [backHandler, onPress, isEnabled]);
}
