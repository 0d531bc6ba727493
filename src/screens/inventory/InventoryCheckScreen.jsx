import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import GroupHeading from '../../components/GroupHeading';
import BarHeader from '../../components/layout/BarHeader';
import ListContent from '../../components/layout/ListContent';
import ScreenFrame from '../../components/layout/ScreenFrame';
import {
  getInventoryProgress,
  listInventoryAssets,
} from '../../database/inventory';
import { getNotice } from '../../database/notices';
import { formatNoticeName } from '../../domain/noticeLabels';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import InventoryPlaceholder from './InventoryPlaceholder';
import InventoryProgressCard from './InventoryProgressCard';
import InventoryRow from './InventoryRow';

function getLocationHeading(asset) {
  return (asset.location ?? 'No location').toUpperCase();
}

const InventoryCheckScreen = ({ route }) => {
  const { noticeId } = route.params;
  const [filters, setFilters] = useState({ noticeId, isVerified: false });
  const progress = useDatabaseQuery(getInventoryProgress, noticeId);
  const notice = useDatabaseQuery(getNotice, noticeId);
  const { rows, loadMoreRows } = usePagedQuery(listInventoryAssets, filters);

  const renderAsset = ({ item: asset, index }) => {
    const startsLocation =
      index === 0 ||
      getLocationHeading(asset) !== getLocationHeading(rows[index - 1]);
    return (
      <View style={styles.item}>
        {startsLocation && (
          <GroupHeading isMinor title={asset.location ?? 'No location'} />
        )}
        <InventoryRow {...asset} />
      </View>
    );
  };

  return (
    <ScreenFrame
      header={
        <BarHeader
          title="Inventory check"
          subtitle={notice && formatNoticeName(notice)}
        />
      }
    >
      <ListContent
        data={rows}
        renderItem={renderAsset}
        onEndReached={loadMoreRows}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          progress.assetCount > 0 ? (
            <InventoryProgressCard
              progress={progress}
              filters={filters}
              onFiltersChange={setFilters}
            />
          ) : null
        }
        ListEmptyComponent={
          <InventoryPlaceholder
            progress={progress}
            filters={filters}
            onShowRemaining={() => setFilters({ noticeId, isVerified: false })}
          />
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  header: { marginBottom: 12 },
  item: { gap: 10 },
});

export default InventoryCheckScreen;
