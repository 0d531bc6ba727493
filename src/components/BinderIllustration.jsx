import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../hooks/useTheme';
import Icon from './Icon';

const LIST_LINES = [
  { y: 76, width: 62, color: 'chartInUse' },
  { y: 98, width: 48, color: 'chartGhost' },
  { y: 120, width: 56, color: 'chartMisclassified' },
  { y: 142, width: 34, color: 'chartInUse' },
];

/** A bookmarked asset list with icon in its corner. isInverse is for use on the gradient. */
const BinderIllustration = ({ icon, size = 164, isInverse = false }) => {
  const palette = usePalette();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        {!isInverse && (
          <Circle cx="100" cy="100" r="100" fill={palette.primary} />
        )}
        <Circle
          cx="100"
          cy="100"
          r="100"
          fill={palette.onPrimary}
          opacity={0.06}
        />
        <Circle
          cx="100"
          cy="100"
          r="82"
          fill={palette.onPrimary}
          opacity={0.08}
        />
        <Rect
          x="42"
          y="34"
          width="100"
          height="130"
          rx="12"
          fill={palette.illustrationBack}
          transform="rotate(-8 92 99)"
        />
        <Rect
          x="52"
          y="32"
          width="104"
          height="134"
          rx="12"
          fill={palette.onPrimary}
        />
        <Path
          d="M126 32h17v32l-8.5-7-8.5 7z"
          fill={palette.chartMisclassified}
        />
        <Rect
          x="65"
          y="48"
          width="44"
          height="8"
          rx="4"
          fill={palette.inverseText}
        />
        {LIST_LINES.map(({ y, width, color }) => (
          <G key={y}>
            <Circle cx="70" cy={y} r="5" fill={palette[color]} />
            <Rect
              x="81"
              y={y - 3}
              width={width}
              height="6"
              rx="3"
              fill={palette.illustrationLine}
            />
          </G>
        ))}
        <Circle cx="154" cy="150" r="31" fill={palette.onPrimary} />
        <Circle cx="154" cy="150" r="26" fill={palette.inverseText} />
      </Svg>
      <View style={styles.iconArea}>
        <Icon name={icon} size={Math.round(size * 0.15)} color="onPrimary" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Centered on the circle at (154, 150) of the viewBox.
  iconArea: {
    position: 'absolute',
    left: '62%',
    top: '60%',
    width: '30%',
    height: '30%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default BinderIllustration;
