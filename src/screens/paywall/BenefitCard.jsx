import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';

const BENEFITS = [
  { icon: 'infinity', text: 'Unlimited assets, notices and years' },
  { icon: 'file-export-outline', text: 'Evidence and checklist PDFs' },
  { icon: 'camera-outline', text: 'Photos of wear and disposal' },
  { icon: 'bell-ring-outline', text: 'More reminders, plus a yearly one' },
  { icon: 'widgets-outline', text: 'Deadline countdown widgets' },
];

const BenefitCard = () => (
  <Card style={styles.card}>
    {BENEFITS.map(({ icon, text }) => (
      <View key={icon} style={styles.row}>
        <IconTile icon={icon} size={34} />
        <AppText variant="bodyMedium" style={styles.text}>
          {text}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});

export default BenefitCard;
