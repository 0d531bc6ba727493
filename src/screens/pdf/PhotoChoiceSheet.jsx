import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ChoiceRow from '../../components/ChoiceRow';
import ErrorMessage from '../../components/form/ErrorMessage';
import BottomSheet from '../../components/layout/BottomSheet';
import ListContent from '../../components/layout/ListContent';
import { RADII } from '../../constants/layout';
import { PHOTO_PURPOSE_LABELS } from '../../domain/labels';
import {
  MAX_PDF_PHOTO_BYTES,
  formatMegabytes,
  sumPhotoBytes,
} from '../../domain/photos';
import { formatCount, joinDetails } from '../../domain/text';
import { useCloseWithResult } from '../../hooks/useRouteResult';
import { toggleSetMember } from '../../utils/toggleSetMember';
import PhotoImage from '../photos/PhotoImage';
import ButtonRow from '../../components/ButtonRow';

/** Its result is the chosen subset of params.photos, within the size limit. */
const PhotoChoiceSheet = ({ route }) => {
  const { photos, chosenIds = photos.map(photo => photo.id) } = route.params;
  const closeWithResult = useCloseWithResult();
  const [selectedIds, setSelectedIds] = useState(new Set(chosenIds));
  const selectedPhotos = photos.filter(photo => selectedIds.has(photo.id));
  const byteCount = sumPhotoBytes(selectedPhotos);
  const excessByteCount = byteCount - MAX_PDF_PHOTO_BYTES;

  const footer = (
    <>
      {excessByteCount > 0 && (
        <ErrorMessage
          message={`Leave out ${formatMegabytes(excessByteCount)} more to fit.`}
        />
      )}
      <ButtonRow>
        <ActionButton
          variant="tinted"
          label="Clear all"
          onPress={() => setSelectedIds(new Set())}
        />
        <ActionButton
          label={`Use ${formatCount(selectedPhotos.length, 'photo')}`}
          isDisabled={excessByteCount > 0}
          onPress={() => closeWithResult(selectedPhotos)}
        />
      </ButtonRow>
    </>
  );

  const renderPhoto = ({ item: photo }) => (
    <ChoiceRow
      role="checkbox"
      leading={
        <PhotoImage filePath={photo.filePath} style={styles.thumbnail} />
      }
      title={photo.assetName}
      subtitle={joinDetails(
        photo.caption ?? PHOTO_PURPOSE_LABELS[photo.purpose],
        formatMegabytes(photo.byteCount ?? 0),
      )}
      isSelected={selectedIds.has(photo.id)}
      onPress={() => setSelectedIds(toggleSetMember(selectedIds, photo.id))}
    />
  );

  return (
    <BottomSheet
      isFullHeight
      title="Choose photos"
      subtitle={`${formatMegabytes(byteCount)} chosen · ${formatMegabytes(MAX_PDF_PHOTO_BYTES)} limit`}
      footer={footer}
    >
      <ListContent data={photos} renderItem={renderPhoto} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: RADII.badge },
});

export default PhotoChoiceSheet;
