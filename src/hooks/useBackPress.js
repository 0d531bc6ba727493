import { useEffect } from 'react';
import { useActionContext } from './useActionContext';

/** Consumes Android's back button while the component is mounted. */
export function useBackPress(onPress) {
  const { backHandler } = useActionContext().services;

  useEffect(
    () =>
      backHandler.subscribeToPress(() => {
        onPress?.();
        return true;
      }),
    [backHandler, onPress],
  );
}
