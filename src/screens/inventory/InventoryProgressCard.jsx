import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SegmentedControl from '../../components/SegmentedControl';
import { listLocations } from '../../database/assets';
import { formatInteger } from '../../domain/money';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { createStylesHook } from '../../hooks/useTheme';
import FilterChip from '../pickers/FilterChip';

const VIEW_LABELS = { unverified: 'To check', verified: 'Checked' };

const InventoryProgressCard = ({
  progress: { assetCount, verifiedCount },
  filters,
  onFiltersChange,
}) => {
  const styles = useStyles();
  const locations = useDatabaseQuery(listLocations, {
    noticeId: filters.noticeId,
  });

  return (
    <Card>
      <View style={styles.summary}>
        <AppText accessibilityLiveRegion="polite" variant="title">
          {formatInteger(verifiedCount)} of {formatInteger(assetCount)} checked
        </AppText>
        {locations.length > 1 && (
          <FilterChip
            name="Location"
            options={locations.map(location => ({
              value: location,
              icon: 'map-marker-outline',
              title: location,
            }))}
            value={filters.location}
            valueText={filters.location}
            onChange={location => onFiltersChange({ ...filters, location })}
          />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Assets checked"
        aria-valuemin={0}
        aria-valuemax={assetCount}
        aria-valuenow={verifiedCount}
        style={styles.track}
      >
        <View
          style={[
            styles.fill,
            { width: `${(100 * verifiedCount) / assetCount}%` },
          ]}
        />
      </View>
      <SegmentedControl
        label="Assets to show"
        labelsByValue={VIEW_LABELS}
        value={filters.isVerified ? 'verified' : 'unverified'}
        onChange={view =>
          onFiltersChange({ ...filters, isVerified: view === 'verified' })
        }
      />
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  track: { height: 10, borderRadius: 5, backgroundColor: palette.border },
  fill: { height: 10, borderRadius: 5, backgroundColor: palette.chartInUse },
}));

export default InventoryProgressCard;
