import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';

/**
 * Fills the window and shrinks to the area above the keyboard. Android needs
 * the padding too, because an edge-to-edge window is not resized.
 */
const KeyboardSafeView = ({ style, children }) => {
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the padding that children keep for the home indicator.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.container, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default KeyboardSafeView;
