import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppStore } from '../../hooks/useActionContext';
import { FeedbackContext } from '../../hooks/useFeedback';
import { isContentHidden } from '../../store';
import { createId } from '../../utils/createId';
import ChoiceDialog from './ChoiceDialog';
import CoverableView from './CoverableView';
import Toast from './Toast';

/** Draws dialogs in the React tree, because the lock could not cover a native Alert. */
const FeedbackProvider = ({ children }) => {
  const isHidden = useAppStore(isContentHidden);
  const [dialogProps, setDialogProps] = useState(null);
  const [toast, setToast] = useState(null);
  const resolveDialogRef = useRef(null);

  const hideToast = useCallback(() => setToast(null), []);

  const closeDialog = useCallback(value => {
    resolveDialogRef.current?.(value);
    setDialogProps(null);
  }, []);

  const feedback = useMemo(
    () => ({
      showToast: message => setToast({ id: createId(), message }),
      dismissDialog: () => closeDialog(),
      /** Resolves to the value of the chosen entry of props.choices, or to undefined on cancel. */
      showDialog(props) {
        closeDialog();
        Keyboard.dismiss();
        setDialogProps(props);
        return new Promise(resolve => {
          resolveDialogRef.current = resolve;
        });
      },
    }),
    [closeDialog],
  );

  return (
    <FeedbackContext value={feedback}>
      <CoverableView isCovered={dialogProps !== null}>{children}</CoverableView>
      {!isHidden && dialogProps && (
        <ChoiceDialog {...dialogProps} onClose={closeDialog} />
      )}
      {!isHidden && toast && (
        <Toast key={toast.id} message={toast.message} onTimeout={hideToast} />
      )}
    </FeedbackContext>
  );
};

export default FeedbackProvider;
