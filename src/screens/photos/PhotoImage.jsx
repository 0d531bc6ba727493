import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { resolvePhotoPath } from '../../domain/photos';
import { useActionContext } from '../../hooks/useActionContext';
import { createStylesHook } from '../../hooks/useTheme';

/** Shows a placeholder when the file is missing, as after a restore without photos. */
const PhotoImage = ({
  filePath,
  resizeMode = 'cover',
  explainsMissingFile = false,
  style,
  placeholderStyle,
}) => {
  const styles = useStyles();
  const { fileSystem } = useActionContext().services;
  const [failedPath, setFailedPath] = useState(null);

  if (failedPath === filePath) {
    return (
      <View
        accessible
        role="img"
        aria-label="Photo file is missing"
        style={[styles.placeholder, style, placeholderStyle]}
      >
        <Icon name="image-off-outline" />
        {explainsMissingFile && (
          <AppText variant="caption" color="textSecondary">
            This photo is not on this phone
          </AppText>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        testID="photo-image"
        accessibilityIgnoresInvertColors
        source={{
          uri: fileSystem.getFileUri(
            resolvePhotoPath(fileSystem.documentDirectory, filePath),
          ),
        }}
        resizeMode={resizeMode}
        onError={() => setFailedPath(filePath)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  frame: { overflow: 'hidden' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: palette.surfaceMuted,
  },
}));

export default PhotoImage;
