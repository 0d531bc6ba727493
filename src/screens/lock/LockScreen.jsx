import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { unlockApp } from '../../actions/lock';
import ActionButton from '../../components/ActionButton';
import WindowOverlay from '../../components/feedback/WindowOverlay';
import GradientScreen from '../../components/layout/GradientScreen';
import IllustratedMessage from '../../components/layout/IllustratedMessage';
import { useActionContext, useAppStore } from '../../hooks/useActionContext';
import { useBackPress } from '../../hooks/useBackPress';

/** Until the app is locked, this is only a blank cover over the backgrounded app. */
const LockScreen = () => {
  const context = useActionContext();
  const isLocked = useAppStore(state => state.isLocked);
  const isAppActive = useAppStore(state => state.isAppActive);
  const [hasFailed, setHasFailed] = useState(false);
  const hasPromptedRef = useRef(false);
  // The back button must not navigate the screens under the lock.
  useBackPress();

  const handleUnlock = useCallback(async () => {
    setHasFailed(!(await unlockApp(context)));
  }, [context]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  // Once only, because the prompt itself makes the app inactive and active again.
  useEffect(() => {
    if (isLocked && isAppActive && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      handleUnlock();
    }
  }, [isLocked, isAppActive, handleUnlock]);

  const footer = isLocked && (
    <ActionButton
      variant="inverse"
      icon="lock-open-variant-outline"
      label={hasFailed ? 'Retry' : 'Unlock'}
      onPress={handleUnlock}
    />
  );

  return (
    <WindowOverlay isModal>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label="App lock"
        style={StyleSheet.absoluteFill}
      >
        <GradientScreen footer={footer}>
          {isLocked && (
            <IllustratedMessage
              icon="lock-outline"
              title="AppealBinder is locked"
              message={
                hasFailed
                  ? "That didn't unlock it. Try again with your face, fingerprint or phone passcode."
                  : 'Use your face, fingerprint or phone passcode to open your records.'
              }
            />
          )}
        </GradientScreen>
      </View>
    </WindowOverlay>
  );
};

export default LockScreen;
