import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { formatCents } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import NoticeHeadline from './NoticeHeadline';

const NoticeCard = ({ notice, onPress }) => (
  <Card onPress={onPress} style={styles.card}>
    <NoticeHeadline notice={notice} title={notice.fieldOffice} />
    <View style={styles.figures}>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {formatCents(notice.assessedValueCents)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinDetails(
          formatCount(notice.assetCount, 'asset'),
          notice.flagCount > 0 && formatCount(notice.flagCount, 'flag'),
        )}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 10 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

export default NoticeCard;
