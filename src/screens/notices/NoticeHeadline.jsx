import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { formatShortDate } from '../../domain/calendarDate';
import { formatAccount } from '../../domain/noticeLabels';
import { joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useActionContext';
import Badge from '../../components/Badge';
import { describeHearingEvents, getCountdown } from './countdown';

/** A notice's title and account, with its countdown or, once filed, its hearing dates. */
const NoticeHeadline = ({ notice, title }) => {
  const today = useToday();
  const countdown = getCountdown(notice, today);
  const hearingEvents = describeHearingEvents(notice, today);
  const details = joinDetails(
    formatAccount(notice),
    notice.status === 'open' &&
      `Due ${formatShortDate(notice.appealDeadline, today)}`,
  );

  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <Badge label={countdown.label} tone={countdown.tone} />
      {details !== '' && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={styles.details}
        >
          {details}
        </AppText>
      )}
      {hearingEvents.length > 0 && (
        <View style={styles.events}>
          {hearingEvents.map(({ label, tone }) => (
            <Badge
              key={label}
              icon="calendar-outline"
              label={label}
              tone={tone}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  details: { width: '100%' },
  title: { flexGrow: 1, flexBasis: '55%' },
  events: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: 8,
    width: '100%',
  },
});

export default NoticeHeadline;
