import { StyleSheet, View } from 'react-native';
import ActionButton from './ActionButton';
import AppText from './AppText';
import IconTile from './IconTile';

/** Compact, so that it fits above the keyboard. */
const NoMatchesPlaceholder = ({
  message,
  clearLabel = 'Show all',
  onClear,
}) => (
  <View style={styles.container}>
    <IconTile icon="magnify-close" size={52} />
    <AppText role="heading" variant="title">
      No matches
    </AppText>
    <AppText color="textSecondary" style={styles.message}>
      {message}
    </AppText>
    <ActionButton
      variant="tinted"
      label={clearLabel}
      onPress={onClear}
      style={styles.button}
    />
  </View>
);

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingVertical: 24 },
  message: { textAlign: 'center' },
  button: { marginTop: 8, paddingHorizontal: 28 },
});

export default NoMatchesPlaceholder;
