import { useState } from 'react';
import ChoiceRow from '../../components/ChoiceRow';
import NoMatchesPlaceholder from '../../components/NoMatchesPlaceholder';
import ListContent from '../../components/layout/ListContent';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { listAssets } from '../../database/assets';
import { joinDetails } from '../../domain/text';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useCloseWithResult } from '../../hooks/useRouteResult';
import SearchSheet from './SearchSheet';

const NO_ASSET_OPTION = {
  value: null,
  icon: 'file-document-outline',
  title: 'No asset',
  subtitle: 'The flag is about the whole notice',
};

function toAssetOption(asset) {
  return {
    value: asset.id,
    icon: CATEGORY_APPEARANCE[asset.category].icon,
    title: asset.name,
    subtitle: joinDetails(
      asset.acquisitionYear,
      asset.tag,
      asset.location,
      !asset.noticeId && 'Will be linked to this notice',
    ),
  };
}

/** Its result is an asset id, or null for no asset. */
const AssetPickerSheet = ({ route }) => {
  const { noticeId, selectedAssetId } = route.params;
  const closeWithResult = useCloseWithResult();
  const [query, setQuery] = useState('');
  const { rows, loadMoreRows } = usePagedQuery(listAssets, {
    query,
    linkableNoticeId: noticeId,
  });
  const assetOptions = rows.map(toAssetOption);

  return (
    <SearchSheet
      title="Choose an asset"
      searchLabel="Search assets"
      query={query}
      onQueryChange={setQuery}
    >
      <ListContent
        data={query ? assetOptions : [NO_ASSET_OPTION, ...assetOptions]}
        keyExtractor={option => String(option.value)}
        onEndReached={loadMoreRows}
        renderItem={({ item: { value, ...rowProps } }) => (
          <ChoiceRow
            {...rowProps}
            isSelected={value === selectedAssetId}
            onPress={() => closeWithResult(value)}
          />
        )}
        ListEmptyComponent={
          <NoMatchesPlaceholder
            message="Assets on other notices are not listed here."
            onClear={() => setQuery('')}
          />
        }
      />
    </SearchSheet>
  );
};

export default AssetPickerSheet;
