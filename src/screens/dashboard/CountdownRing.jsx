import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText, { MAX_FONT_SCALE } from '../../components/AppText';
import Icon from '../../components/Icon';
import { formatDaysLeftUnit, getRingFraction } from '../../domain/deadline';
import { usePalette } from '../../hooks/useTheme';

const RADIUS = 45.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_SHAPE = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 9, fill: 'none' };

function getTrackToken(daysLeft, tone) {
  if (daysLeft === 0) {
    return 'dangerText';
  }
  return daysLeft > 0 || tone === 'neutral' ? 'border' : `${tone}Tint`;
}

/** countdown is the result of getCountdown. */
const CountdownRing = ({ countdown: { label, icon, tone, daysLeft } }) => {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const size = 100 * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const color = `${tone}Text`;
  const isCounting = daysLeft > 0;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Circle
          {...RING_SHAPE}
          stroke={palette[getTrackToken(daysLeft, tone)]}
        />
        {isCounting && (
          <Circle
            {...RING_SHAPE}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={[
              CIRCUMFERENCE * getRingFraction(daysLeft),
              CIRCUMFERENCE,
            ]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      {isCounting ? (
        <>
          <AppText
            variant={daysLeft < 1000 ? 'display' : 'title'}
            color={color}
          >
            {daysLeft}
          </AppText>
          <AppText variant="badge" color="textSecondary" style={styles.unit}>
            {formatDaysLeftUnit(daysLeft)}
          </AppText>
        </>
      ) : (
        <>
          <Icon name={icon} size={26} color={color} />
          <AppText variant="captionStrong" color={color}>
            {label}
          </AppText>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', paddingBottom: 4 },
  unit: { marginTop: -2 },
});

export default CountdownRing;
