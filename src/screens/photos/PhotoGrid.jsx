import { View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ProBadge from '../../components/ProBadge';
import TouchTarget from '../../components/TouchTarget';
import { RADII } from '../../constants/layout';
import { PHOTO_PURPOSE_LABELS } from '../../domain/labels';
import { MAX_PHOTOS_PER_ASSET } from '../../domain/photos';
import { createStylesHook } from '../../hooks/useTheme';
import PhotoImage from './PhotoImage';

const THREE_COLUMN_MIN_WIDTH = 380;

const PhotoGrid = ({ photos, onPhotoPress, onAdd }) => {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = [
    styles.cell,
    { width: width < THREE_COLUMN_MIN_WIDTH * fontScale ? '50%' : '33.33%' },
  ];
  const isFull = photos.length >= MAX_PHOTOS_PER_ASSET;

  return (
    <View style={styles.grid}>
      {photos.map(({ id, filePath, purpose }, index) => (
        <TouchTarget
          key={id}
          aria-label={`Photo ${index + 1}, ${PHOTO_PURPOSE_LABELS[purpose]}`}
          onPress={() => onPhotoPress(index)}
          style={cellStyle}
        >
          <PhotoImage filePath={filePath} style={styles.tile} />
          <View style={styles.purpose}>
            <AppText variant="badge" color="onPrimary" numberOfLines={1}>
              {PHOTO_PURPOSE_LABELS[purpose]}
            </AppText>
          </View>
        </TouchTarget>
      ))}
      {isFull ? (
        <AppText variant="caption" color="textSecondary" style={styles.limit}>
          An asset holds up to {MAX_PHOTOS_PER_ASSET} photos. Delete one to add
          another.
        </AppText>
      ) : (
        <TouchTarget
          aria-label="Add photo"
          onPress={onAdd}
          style={[cellStyle, photos.length === 0 && styles.onlyCell]}
        >
          <View style={styles.addTile}>
            <Icon name="camera-plus-outline" size={26} color="primaryText" />
            <AppText variant="captionStrong" color="primaryText">
              Add photo
            </AppText>
            <ProBadge />
          </View>
        </TouchTarget>
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  onlyCell: { width: '100%' },
  tile: { aspectRatio: 1, borderRadius: RADII.control },
  purpose: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    maxWidth: '92%',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    backgroundColor: palette.photoLabel,
  },
  addTile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 100,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.primaryText,
    borderRadius: RADII.control,
  },
  limit: { width: '100%', padding: 4 },
}));

export default PhotoGrid;
