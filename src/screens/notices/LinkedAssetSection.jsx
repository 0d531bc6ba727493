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
import { useFeatureGate } from '../../hooks/useFeatureGate';
import AssetSummary from '../assets/AssetSummary';

const LinkedAssetSection = ({ noticeId, assetCount }) => {
  const navigation = useNavigation();
  const { openGatedRoute } = useFeatureGate();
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
          onPress={() =>
            openGatedRoute('addAsset', ROUTES.assetForm, {
              defaults: { noticeId },
            })
          }
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});

export default LinkedAssetSection;
