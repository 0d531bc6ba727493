import { useEffect } from 'react';
import { dismissLockWarning } from '../../actions/lock';
import { useActionContext, useAppStore } from '../../hooks/useActionContext';
import { useFeedback } from '../../hooks/useFeedback';

const LOCK_OFF_DIALOG = {
  icon: 'lock-open-variant-outline',
  tone: 'warning',
  title: 'App lock is off',
  message:
    'This phone has no passcode. Set one, then turn the lock back on in Settings.',
  cancelLabel: 'OK',
};

/** Waits for isReady, because opening a tapped reminder dismisses any dialog. */
export function useLockOffDialog(isReady) {
  const context = useActionContext();
  const { showDialog } = useFeedback();
  const wasLockTurnedOff = useAppStore(state => state.wasLockTurnedOff);

  useEffect(() => {
    if (wasLockTurnedOff && isReady) {
      dismissLockWarning(context);
      showDialog(LOCK_OFF_DIALOG);
    }
  }, [wasLockTurnedOff, isReady, context, showDialog]);
}
