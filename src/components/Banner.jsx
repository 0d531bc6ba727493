import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import TouchTarget from './TouchTarget';

/** isAlert is for the outcome of an action, which a screen reader must announce. */
const Banner = ({
  icon,
  tone = 'warning',
  title,
  message,
  actionLabel,
  onAction,
  isAlert = false,
}) => {
  const palette = usePalette();
  const color = `${tone}Text`;
  useAnnouncement(isAlert ? `${title}. ${message}` : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color={color}>
          {message}
        </AppText>
      </View>
      {actionLabel && (
        <TouchTarget
          aria-label={`${actionLabel}: ${title}`}
          onPress={onAction}
          style={styles.action}
        >
          <AppText variant="control" color={color} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'center',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Banner;
