import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/ActionButton';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListContent from '../../components/layout/ListContent';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import { PAGE_MARGIN } from '../../constants/layout';
import { ROUTES } from '../../constants/routes';
import { listAssets } from '../../database/assets';
import { getAssetTotals } from '../../database/assetTotals';
import { listNoticeSummaries } from '../../database/notices';
import { countTaxYears } from '../../domain/activeNotice';
import { formatLinkedNoticeName } from '../../domain/noticeLabels';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import AssetFilterBar from './AssetFilterBar';
import AssetListHeader from './AssetListHeader';
import AssetListPlaceholder from './AssetListPlaceholder';
import AssetListRow from './AssetListRow';
import AssetListToolbar from './AssetListToolbar';
import AssetSelectionBar from './AssetSelectionBar';
import { CLEARED_SEARCH, useAssetFilters } from './useAssetFilters';
import { useAssetSelection } from './useAssetSelection';
import { useOpenNewAssetForm } from './useOpenNewAssetForm';

/** The Assets tab, and the screen that other screens open with params.filters. */
const AssetListScreen = ({ navigation, route }) => {
  const notices = useDatabaseQuery(listNoticeSummaries);
  const { filters, updateFilters } = useAssetFilters(
    notices,
    route.params?.filters,
  );
  const [sortKey, setSortKey] = useState('name');
  const selection = useAssetSelection(route.params?.startsSelecting);
  const listRef = useRef(null);
  const openNewAssetForm = useOpenNewAssetForm();
  const totals = useDatabaseQuery(getAssetTotals);
  const { rows, loadMoreRows } = usePagedQuery(listAssets, {
    ...filters,
    sortKey,
  });

  const taxYearCount = countTaxYears(notices);
  const showsAllNotices = filters.noticeId === undefined;

  const handleFiltersChange = changes => {
    updateFilters(changes);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    if (selection.isSelecting) {
      selection.selectAssets([]);
    }
  };

  const handleAdd = () => {
    // The list must show the new asset when the form closes.
    updateFilters(CLEARED_SEARCH);
    openNewAssetForm({ noticeId: filters.noticeId });
  };

  const handleOpen = useCallback(
    assetId => navigation.navigate(ROUTES.assetDetail, { assetId }),
    [navigation],
  );

  const header = (
    <AssetListHeader
      totals={{ ...totals, taxYearCount }}
      query={filters.query ?? ''}
      hasBackButton={route.name === ROUTES.assetList}
      onQueryChange={query => handleFiltersChange({ query })}
      onAdd={handleAdd}
    />
  );

  if (totals.assetCount === 0) {
    return (
      <ScreenFrame header={header}>
        <ScrollContent>
          <EmptyPlaceholder
            icon="archive-outline"
            title="No assets yet"
            message="List what your business owns, and what it no longer has. A name is enough to start."
          >
            <ActionButton
              icon="plus"
              label="Add your first asset"
              onPress={handleAdd}
            />
          </EmptyPlaceholder>
        </ScrollContent>
      </ScreenFrame>
    );
  }

  const renderAsset = ({ item: asset }) => (
    <AssetListRow
      {...asset}
      noticeName={
        showsAllNotices && notices.length > 1
          ? formatLinkedNoticeName(asset.noticeId, notices)
          : null
      }
      isSelecting={selection.isSelecting}
      isSelected={selection.selectedIds?.has(asset.id)}
      onOpen={handleOpen}
      onToggle={selection.toggleAsset}
    />
  );

  const footer = selection.isSelecting && (
    <AssetSelectionBar
      filters={{ ...filters, assetIds: [...selection.selectedIds] }}
      notices={notices}
      onDone={selection.stopSelecting}
    />
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      <ListContent
        ref={listRef}
        data={rows}
        renderItem={renderAsset}
        onEndReached={loadMoreRows}
        ListHeaderComponentStyle={styles.controls}
        ListHeaderComponent={
          <>
            <AssetFilterBar
              filters={filters}
              notices={notices}
              onChange={handleFiltersChange}
            />
            <AssetListToolbar
              filters={filters}
              sortKey={sortKey}
              selection={selection}
              spansTaxYears={showsAllNotices && taxYearCount > 1}
              onSortKeyChange={setSortKey}
            />
          </>
        }
        ListEmptyComponent={
          <AssetListPlaceholder
            filters={filters}
            onFiltersChange={handleFiltersChange}
          />
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  // The filter chips scroll to the edges of the screen.
  controls: { marginHorizontal: -PAGE_MARGIN },
});

export default AssetListScreen;
