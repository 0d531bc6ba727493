import { StyleSheet, View } from 'react-native';
import SearchField from '../../components/SearchField';
import BottomSheet from '../../components/layout/BottomSheet';
import { PAGE_MARGIN } from '../../constants/layout';

/** A full-height sheet with a search field above its list. */
const SearchSheet = ({
  title,
  searchLabel,
  query,
  onQueryChange,
  children,
}) => (
  <BottomSheet isFullHeight title={title}>
    <View style={styles.search}>
      <SearchField
        isOutlined
        label={searchLabel}
        value={query}
        onChange={onQueryChange}
      />
    </View>
    {children}
  </BottomSheet>
);

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingTop: 12, paddingBottom: 4 },
});

export default SearchSheet;
