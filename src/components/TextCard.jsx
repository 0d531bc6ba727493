import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const TextCard = ({ icon, title, paragraphs }) => (
  <Card style={styles.card}>
    <View style={styles.titleRow}>
      <Icon name={icon} color="primaryText" />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
    </View>
    {paragraphs.map(paragraph => (
      <AppText key={paragraph} selectable>
        {paragraph}
      </AppText>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});

export default TextCard;
