import { ScrollView, View } from 'react-native';
import {
  CARD_GAP,
  COLUMN_STYLE,
  PAGE_MARGIN,
  RADII,
} from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStylesHook } from '../../hooks/useTheme';

const OVERLAP_HEIGHT = 44;
// Keeps the blue continuous while iOS overscrolls.
const OVERSCROLL_HEIGHT = 1000;

/** With overlapsHeader, the header's blue continues behind the first card. */
const ScrollContent = ({ ref, overlapsHeader = false, children }) => {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      {overlapsHeader && <View style={styles.headerExtension} />}
      <View style={[styles.column, overlapsHeader && styles.overlapping]}>
        {children}
      </View>
    </ScrollView>
  );
};

const useStyles = createStylesHook(palette => ({
  headerExtension: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT + OVERLAP_HEIGHT,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: palette.gradientEnd,
  },
  column: { ...COLUMN_STYLE, gap: CARD_GAP, padding: PAGE_MARGIN },
  overlapping: { paddingTop: 0 },
}));

export default ScrollContent;
