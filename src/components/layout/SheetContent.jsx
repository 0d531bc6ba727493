import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../constants/layout';

/** The scrolling content of a BottomSheet that has a footer. */
const SheetContent = ({ ref, children }) => (
  <ScrollView
    ref={ref}
    tabIndex={0}
    alwaysBounceVertical={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { gap: 14, padding: PAGE_MARGIN, paddingTop: 12 },
});

export default SheetContent;
