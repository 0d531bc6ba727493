import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from './useFeedback';
import { useCloseWithResult } from './useRouteResult';

const DISCARD_DIALOG = {
  icon: 'pencil-off-outline',
  tone: 'warning',
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  choices: [{ value: 'discard', label: 'Discard', variant: 'danger' }],
  cancelLabel: 'Keep editing',
};

/**
 * Asks before any button, gesture or link removes a changed form.
 * Returns closeForm(result), which leaves without asking.
 */
export function useDiscardGuard({ hasChanges, isSaving }) {
  const navigation = useNavigation();
  const closeWithResult = useCloseWithResult();
  const { showDialog } = useFeedback();
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges || isSaving, async ({ data }) => {
    if (
      isClosingRef.current ||
      (!isSaving && (await showDialog(DISCARD_DIALOG)))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return function closeForm(result) {
    isClosingRef.current = true;
    closeWithResult(result);
  };
}
