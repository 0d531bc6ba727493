import { View } from 'react-native';
import { COLUMN_STYLE, PAGE_MARGIN } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStylesHook } from '../../hooks/useTheme';

const FooterBar = ({ children }) => {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  column: {
    ...COLUMN_STYLE,
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
  },
}));

export default FooterBar;
