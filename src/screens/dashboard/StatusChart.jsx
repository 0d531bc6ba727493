import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import TouchTarget from '../../components/TouchTarget';
import { ASSET_STATUS_APPEARANCE } from '../../constants/appearance';
import { ASSET_STATUS_LABELS } from '../../domain/labels';
import { formatInteger } from '../../domain/money';
import { formatCount } from '../../domain/text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePalette } from '../../hooks/useTheme';

const StatusChart = ({ countByStatus, onStatusPress }) => {
  const palette = usePalette();
  const labelVariant = useIsNarrowWindow() ? 'footnote' : 'caption';
  const segments = Object.entries(ASSET_STATUS_LABELS).map(
    ([status, label]) => ({
      status,
      label,
      count: countByStatus[status] ?? 0,
      backgroundColor: palette[ASSET_STATUS_APPEARANCE[status].chartColor],
    }),
  );
  const spokenCounts = segments
    .map(({ label, count }) => `${count} ${label.toLowerCase()}`)
    .join(', ');

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={`Assets by status: ${spokenCounts}`}
        style={styles.bar}
      >
        {segments
          .filter(({ count }) => count > 0)
          .map(({ status, count, backgroundColor }) => (
            <View
              key={status}
              style={[styles.segment, { flexGrow: count, backgroundColor }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ status, label, count, backgroundColor }) => (
          <TouchTarget
            key={status}
            aria-label={`${label}, ${formatCount(count, 'asset')}`}
            onPress={() => onStatusPress(status)}
          >
            <View style={styles.legendLabel}>
              <View style={[styles.dot, { backgroundColor }]} />
              <AppText variant={labelVariant} color="textSecondary">
                {label}
              </AppText>
            </View>
            <AppText variant="heading" style={styles.count}>
              {formatInteger(count)}
            </AppText>
          </TouchTarget>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: 10 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 10, height: 10, borderRadius: 5 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 4,
    marginBottom: -4,
  },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  count: { paddingLeft: 13 },
});

export default StatusChart;
