import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import { CATEGORY_LABELS } from '../../domain/labels';
import { formatCents } from '../../domain/money';
import { formatCount, formatQuantity, joinDetails } from '../../domain/text';
import AssetStatusBadge from './AssetStatusBadge';
import AssetTile from './AssetTile';

/** asset is a row of listAssets. leading replaces its tile. */
const AssetSummary = ({ asset, noticeName, leading }) => (
  <View style={styles.row}>
    {leading || <AssetTile asset={asset} />}
    <View style={styles.text}>
      <View style={styles.titleRow}>
        <AppText variant="heading" style={styles.name}>
          {asset.name}
        </AppText>
        {asset.originalCostCents === null ? (
          <AppText variant="caption" color="textSecondary">
            No cost
          </AppText>
        ) : (
          <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {formatCents(asset.originalCostCents)}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {joinDetails(
          CATEGORY_LABELS[asset.category],
          asset.acquisitionYear,
          formatQuantity(asset.quantity),
          asset.location,
        )}
      </AppText>
      <View style={styles.badges}>
        <AssetStatusBadge status={asset.status} />
        {asset.flagCount > 0 && (
          <Badge icon="flag" label={formatCount(asset.flagCount, 'flag')} />
        )}
        {noticeName && <Badge tone="neutral" label={noticeName} />}
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  name: { flexGrow: 1, flexBasis: '50%' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});

export default AssetSummary;
