import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE } from '../../constants/layout';
import GradientFill from '../GradientFill';

/** The all-blue screen of onboarding, startup and the lock. */
const GradientScreen = ({ footer, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <GradientFill />
      {children}
      <View style={styles.footer}>{footer}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    ...COLUMN_STYLE,
    gap: 8,
    paddingHorizontal: 24,
    paddingTop: 8,
    paddingBottom: 16,
  },
});

export default GradientScreen;
