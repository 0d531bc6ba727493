import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import GroupHeading from '../../components/GroupHeading';
import IconButton from '../../components/IconButton';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import TextCard from '../../components/TextCard';
import BarHeader from '../../components/layout/BarHeader';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import { ROUTES } from '../../constants/routes';
import { getAsset } from '../../database/assets';
import { listPhotos } from '../../database/photos';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import FlagSection from '../flags/FlagSection';
import PhotoGrid from '../photos/PhotoGrid';
import AssetOverviewCard from './AssetOverviewCard';
import { useAssetActions } from './useAssetActions';
import { useOpenNewAssetForm } from './useOpenNewAssetForm';

const AssetDetailScreen = ({ navigation, route }) => {
  const { assetId } = route.params;
  const asset = useDatabaseQuery(getAsset, assetId);
  const photos = useDatabaseQuery(listPhotos, [assetId]);
  const { openGatedRoute } = useFeatureGate();
  const openNewAssetForm = useOpenNewAssetForm();
  const { requestDeletion } = useAssetActions([assetId], {
    onDeleted: () => navigation.goBack(),
  });

  if (!asset) {
    return <MissingRecordScreen title="Asset" />;
  }

  // A serial or tag identifies one item, so the copy starts without it.
  const handleDuplicate = () => openNewAssetForm({ ...asset, tag: null });

  const header = (
    <BarHeader
      isOverlapped
      title="Asset"
      action={
        <IconButton
          isInverse
          icon="pencil-outline"
          label="Edit asset"
          onPress={() => navigation.navigate(ROUTES.assetForm, { assetId })}
        />
      }
    />
  );

  const footer = (
    <ActionButton
      icon="flag-plus-outline"
      label="Flag dispute"
      onPress={() => navigation.navigate(ROUTES.flagSheet, { assetId })}
    />
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollContent overlapsHeader>
        <AssetOverviewCard asset={asset} coverPhoto={photos[0]} />
        <FlagSection filters={{ assetIds: [assetId] }} />
        <GroupHeading title={`Photos (${photos.length})`} />
        <Card>
          <PhotoGrid
            photos={photos}
            onPhotoPress={initialIndex =>
              navigation.navigate(ROUTES.photoViewer, { assetId, initialIndex })
            }
            onAdd={() =>
              openGatedRoute('addPhoto', ROUTES.photoSheet, {
                assetId,
                assetStatus: asset.status,
              })
            }
          />
        </Card>
        {asset.notes !== '' && (
          <TextCard
            icon="note-text-outline"
            title="Notes"
            paragraphs={[asset.notes]}
          />
        )}
        <GroupHeading title="More" />
        <RowGroup>
          <LinkRow
            icon="content-copy"
            title="Duplicate"
            subtitle="Start a new asset from this one"
            onPress={handleDuplicate}
          />
          <LinkRow
            icon="trash-can-outline"
            tone="danger"
            title="Delete asset"
            onPress={requestDeletion}
          />
        </RowGroup>
      </ScrollContent>
    </ScreenFrame>
  );
};

export default AssetDetailScreen;
