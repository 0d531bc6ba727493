import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import AppText from './AppText';
import BinderIllustration from './BinderIllustration';
import Card from './Card';

/** An illustrated state. children are its actions. */
const EmptyPlaceholder = ({ icon, title, message, children }) => {
  const isNarrow = useIsNarrowWindow();

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <BinderIllustration icon={icon} size={isNarrow ? 110 : 164} />
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 16, paddingVertical: 24 },
  summary: { alignItems: 'center', gap: 6 },
  title: { marginTop: 12, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
});

export default EmptyPlaceholder;
