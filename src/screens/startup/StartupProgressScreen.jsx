import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import GradientScreen from '../../components/layout/GradientScreen';
import { usePalette } from '../../hooks/useTheme';

const StartupProgressScreen = () => {
  const palette = usePalette();

  return (
    <GradientScreen>
      <View style={styles.content}>
        <AppText role="heading" variant="screenTitle" color="onPrimary">
          AppealBinder
        </AppText>
        <ActivityIndicator aria-label="Loading" color={palette.onPrimary} />
      </View>
    </GradientScreen>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
});

export default StartupProgressScreen;
