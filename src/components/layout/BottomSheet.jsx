import { useEffect, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, PAGE_MARGIN, RADII } from '../../constants/layout';
import { useAppStore } from '../../hooks/useActionContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import FooterBar from './FooterBar';
import KeyboardSafeView from './KeyboardSafeView';

const ENTRY_OFFSET = 80;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;

function resetOffset(offset) {
  Animated.timing(offset, {
    toValue: 0,
    duration: 180,
    useNativeDriver: true,
  }).start();
}

/** The frame of a transparentModal route. children must scroll. */
const BottomSheet = ({
  title,
  subtitle,
  footer,
  isFullHeight = false,
  children,
}) => {
  const styles = useStyles();
  const handleDismiss = useCloseScreen();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useAppStore(state => state.isMotionReduced);
  const [offset] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET),
  );

  useEffect(() => resetOffset(offset), [offset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // A changed form refuses the dismissal, so the sheet always moves back.
      resetOffset(offset);
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        handleDismiss();
      }
    });

  return (
    <KeyboardSafeView
      style={[styles.container, { paddingTop: insets.top + 12 }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={handleDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={handleDismiss}
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { transform: [{ translateY: offset }] },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.headerText}>
                <AppText
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={1.4}
                >
                  {title}
                </AppText>
                {Boolean(subtitle) && (
                  <AppText
                    variant="caption"
                    color="textSecondary"
                    numberOfLines={1}
                  >
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon="close" label="Close" onPress={handleDismiss} />
            </View>
          </View>
        </GestureDetector>
        {children}
        {footer && <FooterBar>{footer}</FooterBar>}
      </Animated.View>
    </KeyboardSafeView>
  );
};

const useStyles = createStylesHook(palette => ({
  container: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: palette.scrim,
  },
  sheet: {
    ...COLUMN_STYLE,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 8,
    borderRadius: 3,
    opacity: 0.5,
    backgroundColor: palette.controlBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_MARGIN,
    paddingRight: 6,
    paddingTop: 6,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  headerText: { flex: 1 },
}));

export default BottomSheet;
