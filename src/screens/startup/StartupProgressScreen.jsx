import { ActivityIndicator, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { createStylesHook, usePalette } from '../../hooks/useTheme';

const MARK_SIZE = 192;
const BINDER_RING_OFFSETS = [31.5, 47, 62.5];

/** Matches the native launch screen, so the change from one to the other is not visible. */
const StartupProgressScreen = () => {
  const styles = useStyles();
  const palette = usePalette();

  return (
    <View style={styles.screen}>
      <Svg
        aria-hidden
        width={MARK_SIZE}
        height={MARK_SIZE}
        viewBox="0 0 100 100"
      >
        <Rect
          x="28"
          y="19"
          width="48"
          height="62"
          rx="8"
          fill={palette.onPrimary}
        />
        <Path
          d="M53 19h15v28l-7.5-6.5-7.5 6.5z"
          fill={palette.chartMisclassified}
        />
        {BINDER_RING_OFFSETS.map(y => (
          <Rect
            key={y}
            x="21"
            y={y}
            width="15"
            height="6"
            rx="3"
            fill={palette.illustrationBack}
          />
        ))}
      </Svg>
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        color={palette.onPrimary}
        style={styles.spinner}
      />
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.gradientStart,
  },
  spinner: { position: 'absolute', bottom: '25%' },
}));

export default StartupProgressScreen;
