import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/ActionButton';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import NoMatchesPlaceholder from '../../components/NoMatchesPlaceholder';
import ListContent from '../../components/layout/ListContent';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import { PAGE_MARGIN } from '../../constants/layout';
import { ROUTES } from '../../constants/routes';
import { listAssets } from '../../database/assets';
import { getAssetTotals } from '../../database/assetTotals';
import { listNotices } from '../../database/notices';
import {
  countTaxYears,
  getInitialAssetFilters,
} from '../../domain/activeNotice';
import { formatLinkedNoticeName } from '../../domain/noticeLabels';
import { useToday } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import AssetFilterBar from './AssetFilterBar';
import AssetListHeader from './AssetListHeader';
import AssetListRow from './AssetListRow';
import AssetListToolbar from './AssetListToolbar';
import AssetSelectionBar from './AssetSelectionBar';
import { useAssetSelection } from './useAssetSelection';

/** The Assets tab, and the screen that other screens open with params.filters. */
const AssetListScreen = ({ navigation, route }) => {
  const today = useToday();
  const notices = useDatabaseQuery(listNotices);
  const [filters, setFilters] = useState(
    () => route.params?.filters ?? getInitialAssetFilters(notices, today),
  );
  const [sortKey, setSortKey] = useState('name');
  const selection = useAssetSelection(route.params?.startsSelecting);
  const listRef = useRef(null);
  const { openGatedRoute } = useFeatureGate();
  const totals = useDatabaseQuery(getAssetTotals);
  const { rows, loadMoreRows } = usePagedQuery(listAssets, {
    ...filters,
    sortKey,
  });

  const wasFilteredNoticeDeleted =
    filters.noticeId && !notices.some(({ id }) => id === filters.noticeId);
  if (wasFilteredNoticeDeleted) {
    setFilters({ ...filters, noticeId: undefined });
  }

  const handleFiltersChange = nextFilters => {
    setFilters(nextFilters);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    // A bulk action must never reach an asset that the filters hide.
    if (selection.isSelecting) {
      selection.selectAssets([]);
    }
  };

  const handleAdd = () =>
    openGatedRoute('addAsset', ROUTES.assetForm, {
      defaults: { noticeId: filters.noticeId },
    });

  const handleOpen = useCallback(
    assetId => navigation.navigate(ROUTES.assetDetail, { assetId }),
    [navigation],
  );

  const header = (
    <AssetListHeader
      totals={{ ...totals, taxYearCount: countTaxYears(notices) }}
      query={filters.query ?? ''}
      hasBackButton={route.name === ROUTES.assetList}
      onQueryChange={query => handleFiltersChange({ ...filters, query })}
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

  const showsNoticeNames = notices.length > 1 && filters.noticeId === undefined;

  const renderAsset = ({ item: asset }) => (
    <AssetListRow
      {...asset}
      noticeName={
        showsNoticeNames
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
      assetIds={[...selection.selectedIds]}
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
              onSortKeyChange={setSortKey}
            />
          </>
        }
        ListEmptyComponent={
          <NoMatchesPlaceholder
            message="No asset fits this search and these filters."
            clearLabel="Clear filters"
            onClear={() => handleFiltersChange({})}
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
