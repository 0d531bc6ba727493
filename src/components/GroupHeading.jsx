import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/** isMinor gives the small uppercase heading of a list group. */
const GroupHeading = ({ title, detail, isMinor = false }) => (
  <View style={styles.row}>
    <AppText
      role="heading"
      variant={isMinor ? 'overline' : 'heading'}
      color={isMinor ? 'textSecondary' : 'text'}
      numberOfLines={2}
      style={styles.title}
    >
      {title}
    </AppText>
    {detail && (
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 4,
    paddingHorizontal: 4,
  },
  title: { flex: 1 },
});

export default GroupHeading;
