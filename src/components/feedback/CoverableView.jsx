import { StyleSheet, View } from 'react-native';

/** Keeps children mounted, but out of reach of touches and screen readers while isCovered. */
const CoverableView = ({ isCovered, children }) => (
  // Without collapsable={false}, a change of isCovered would reparent the native screens.
  <View
    collapsable={false}
    aria-hidden={isCovered}
    style={[styles.container, isCovered && styles.covered]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1 },
  covered: { pointerEvents: 'none' },
});

export default CoverableView;
