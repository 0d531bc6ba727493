import { FlatList, StyleSheet, View } from 'react-native';
import { COLUMN_STYLE, PAGE_MARGIN } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';

// FlatList measures a separator with its row, but would miss a gap style.
const RowSeparator = () => <View style={styles.separator} />;

const ListContent = listProps => {
  const paddingBottom = PAGE_MARGIN + useBottomInset();

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      onEndReachedThreshold={0.75}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, paddingHorizontal: PAGE_MARGIN, paddingTop: 12 },
  separator: { height: 10 },
});

export default ListContent;
