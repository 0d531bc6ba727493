import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, RADII } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import WindowOverlay from './WindowOverlay';

const DURATION_MS = 2200;

/** At the top of the window, where neither the keyboard nor a footer covers it. */
const Toast = ({ message, onTimeout }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onTimeout, DURATION_MS);
    return () => clearTimeout(timer);
  }, [onTimeout]);

  return (
    <WindowOverlay isModal={false}>
      <View style={[styles.container, { top: insets.top + 4 }]}>
        <View role="status" style={styles.toast}>
          <Icon name="check-circle" size={20} color="chartInUse" />
          <AppText variant="control" color="surface" style={styles.message}>
            {message}
          </AppText>
        </View>
      </View>
    </WindowOverlay>
  );
};

const useStyles = createStylesHook(palette => ({
  container: {
    position: 'absolute',
    left: 16,
    // Leaves the header's action, such as Add, visible.
    right: 68,
    pointerEvents: 'none',
  },
  // As high as a header's title row, which it covers.
  toast: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.card,
    backgroundColor: palette.text,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  message: { flexShrink: 1 },
}));

export default Toast;
