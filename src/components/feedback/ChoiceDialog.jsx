import { ScrollView, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackPress } from '../../hooks/useBackPress';
import { createStylesHook } from '../../hooks/useTheme';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import IconTile from '../IconTile';
import WindowOverlay from './WindowOverlay';

const ChoiceDialog = ({
  icon,
  tone,
  title,
  subtitle,
  message,
  choices = [],
  cancelLabel = 'Cancel',
  onClose,
}) => {
  const styles = useStyles();
  useBackPress(onClose);
  useAnnouncement(title);

  return (
    <WindowOverlay isModal>
      <View style={styles.backdrop}>
        <View
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          style={styles.dialog}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.summary}>
              <IconTile icon={icon} tone={tone} size={52} />
              <AppText role="heading" variant="title" style={styles.text}>
                {title}
              </AppText>
              {subtitle && (
                <AppText variant="bodyMedium" style={styles.text}>
                  {subtitle}
                </AppText>
              )}
              <AppText color="textSecondary" style={styles.text}>
                {message}
              </AppText>
            </View>
            {choices.map(({ value, label, variant }) => (
              <ActionButton
                key={value}
                label={label}
                variant={variant}
                onPress={() => onClose(value)}
              />
            ))}
            <ActionButton
              label={cancelLabel}
              variant={choices.length > 0 ? 'plain' : 'tinted'}
              onPress={() => onClose()}
            />
          </ScrollView>
        </View>
      </View>
    </WindowOverlay>
  );
};

const useStyles = createStylesHook(palette => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 64,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: 8, padding: 20, paddingBottom: 16 },
  summary: { alignItems: 'center', gap: 10, paddingTop: 4, paddingBottom: 12 },
  text: { alignSelf: 'stretch', textAlign: 'center' },
}));

export default ChoiceDialog;
