import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import GroupHeading from '../../components/GroupHeading';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import TouchTarget from '../../components/TouchTarget';
import { PREVIEW_ROW_COUNT } from '../../constants/paging';
import { ROUTES } from '../../constants/routes';
import { listAssets } from '../../database/assets';
import { formatInteger } from '../../domain/money';
import { formatCount } from '../../domain/text';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import AssetSummary from '../assets/AssetSummary';
import { useOpenNewAssetForm } from '../assets/useOpenNewAssetForm';

const LinkedAssetSection = ({ noticeId, assetCount }) => {
  const navigation = useNavigation();
  const openNewAssetForm = useOpenNewAssetForm();
  const assets = useDatabaseQuery(listAssets, {
    noticeId,
    limit: PREVIEW_ROW_COUNT,
  });

  return (
    <>
      <GroupHeading title={`Linked assets (${formatInteger(assetCount)})`} />
      <RowGroup>
        {assets.map(asset => (
          <TouchTarget
            key={asset.id}
            onPress={() =>
              navigation.navigate(ROUTES.assetDetail, { assetId: asset.id })
            }
            style={styles.row}
          >
            <AssetSummary asset={asset} />
          </TouchTarget>
        ))}
        {assetCount > assets.length && (
          <LinkRow
            icon="format-list-bulleted"
            title={`See all ${formatCount(assetCount, 'asset')}`}
            onPress={() =>
              navigation.navigate(ROUTES.assetList, { filters: { noticeId } })
            }
          />
        )}
        <LinkRow
          icon="plus"
          title="Add asset"
          onPress={() => openNewAssetForm({ noticeId })}
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});

export default LinkedAssetSection;
