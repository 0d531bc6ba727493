import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

const MIN_FIELD_WIDTH = 148;

/** Puts fields side by side, and stacks them on a narrow phone or with large text. */
const FieldRow = ({ children }) => {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 14 },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
