import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, PAGE_MARGIN, RADII } from '../../constants/layout';
import GradientFill from '../GradientFill';

/** isOverlapped leaves the rounded corners to a ScrollContent with overlapsHeader. */
const GradientHeader = ({ isOverlapped, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[{ paddingTop: insets.top }, !isOverlapped && styles.rounded]}>
      <GradientFill />
      <View style={styles.column}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  rounded: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  column: { ...COLUMN_STYLE, gap: 12, padding: PAGE_MARGIN, paddingTop: 8 },
});

export default GradientHeader;
