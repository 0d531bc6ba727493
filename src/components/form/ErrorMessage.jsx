import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import Icon from '../Icon';

const ErrorMessage = ({ message }) => {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="dangerText" />
      <AppText variant="caption" color="dangerText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});

export default ErrorMessage;
