import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deletePhoto } from '../../actions/photos';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import BackButton from '../../components/layout/BackButton';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import { ROUTES } from '../../constants/routes';
import { listPhotos } from '../../database/photos';
import { formatInstantAsDate } from '../../domain/calendarDate';
import { PHOTO_PURPOSE_LABELS } from '../../domain/labels';
import { joinDetails } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import { createStylesHook } from '../../hooks/useTheme';
import ZoomablePhoto from './ZoomablePhoto';

const PhotoViewerScreen = ({ navigation, route }) => {
  const { assetId, initialIndex } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const context = useActionContext();
  const confirmAndDelete = useDeleteConfirmation();
  const photos = useDatabaseQuery(listPhotos, [assetId]);
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const index = Math.max(0, Math.min(requestedIndex, lastIndex));
  const photo = photos[index];

  if (!photo) {
    return <MissingRecordScreen title="Photo" />;
  }

  const purposeLabel = PHOTO_PURPOSE_LABELS[photo.purpose];

  const handleStep = step => setRequestedIndex(index + step);

  const handleDelete = () =>
    confirmAndDelete({
      title: 'Delete this photo?',
      message: 'It is removed from AppealBinder. This cannot be undone.',
      successMessage: 'Photo deleted',
      onDelete: () => {
        deletePhoto(context, photo);
        if (photos.length === 1) {
          navigation.goBack();
        }
      },
    });

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.bar}>
        <BackButton isModal />
        <AppText
          role="heading"
          variant="heading"
          color="onPrimary"
          style={styles.title}
        >
          Photo {index + 1} of {photos.length}
        </AppText>
        <IconButton
          isInverse
          icon="pencil-outline"
          label="Edit photo"
          onPress={() =>
            navigation.navigate(ROUTES.photoSheet, { assetId, photo })
          }
        />
        <IconButton
          isInverse
          icon="trash-can-outline"
          label="Delete photo"
          onPress={handleDelete}
        />
      </View>
      <ZoomablePhoto
        key={photo.id}
        filePath={photo.filePath}
        label={photo.caption ?? `${purposeLabel} photo`}
        onSwipe={handleStep}
      />
      <View style={styles.bar}>
        <IconButton
          isInverse
          icon="chevron-left"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => handleStep(-1)}
        />
        <View style={styles.description}>
          {photo.caption && (
            <AppText
              variant="bodyMedium"
              color="onPrimary"
              style={styles.centered}
            >
              {photo.caption}
            </AppText>
          )}
          <AppText
            variant="caption"
            color="onPrimaryMuted"
            style={styles.centered}
          >
            {joinDetails(
              purposeLabel,
              `Added ${formatInstantAsDate(photo.takenAt)}`,
            )}
          </AppText>
        </View>
        <IconButton
          isInverse
          icon="chevron-right"
          label="Next photo"
          isDisabled={index === lastIndex}
          onPress={() => handleStep(1)}
        />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.photoBackground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  title: { flex: 1, paddingLeft: 4 },
  description: { flex: 1, gap: 2 },
  centered: { textAlign: 'center' },
}));

export default PhotoViewerScreen;
