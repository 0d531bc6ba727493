import { useFeedback } from './useFeedback';

/**
 * Returns runAction(action, successMessage), for a change made outside a form.
 * It shows the outcome and resolves to whether action succeeded.
 */
export function useActionRunner() {
  const { showDialog, showToast } = useFeedback();

  return async function runAction(action, successMessage) {
    try {
      await action();
    } catch {
      showDialog({
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: "Couldn't make that change",
        message:
          'What you saved before it is safe. Check that your phone has free storage, then try again.',
        cancelLabel: 'OK',
      });
      return false;
    }
    if (successMessage) {
      showToast(successMessage);
    }
    return true;
  };
}
