import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTHS = [142, 142];

/** Puts two fields side by side, and stacks them on a narrow phone or with large text. */
const FieldRow = ({ minWidths = DEFAULT_MIN_WIDTHS, children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View
          testID="field-cell"
          style={[styles.cell, { flexBasis: minWidths[index] * fontScale }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 14 },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
