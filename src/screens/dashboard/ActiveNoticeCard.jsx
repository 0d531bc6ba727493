import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import TouchTarget from '../../components/TouchTarget';
import { ROUTES } from '../../constants/routes';
import { formatShortDate } from '../../domain/calendarDate';
import { formatCents } from '../../domain/money';
import { useToday } from '../../hooks/useActionContext';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import { describeHearingEvents, getCountdown } from '../notices/countdown';
import CountdownRing from './CountdownRing';

/** Returns the headline, followed by the other date of a filed notice. */
function listDateLines(notice, today) {
  const hearingLines = describeHearingEvents(notice, today).map(
    event => event.label,
  );
  if (hearingLines.length > 0) {
    return hearingLines;
  }
  if (notice.status !== 'open') {
    return [`Marked as ${notice.status}`];
  }
  // A no-break space keeps the month and the day on one line.
  const deadlineText = formatShortDate(notice.appealDeadline, today).replace(
    ' ',
    '\u00A0',
  );
  return [
    notice.appealDeadline < today
      ? `Was due ${deadlineText}`
      : `Appeal by ${deadlineText}`,
  ];
}

const ActiveNoticeCard = ({ notice }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { openGatedRoute } = useFeatureGate();
  const [headline, secondDateLine] = listDateLines(notice, today);
  const [nextEvent] = describeHearingEvents(notice, today);
  const params = { noticeId: notice.id };

  return (
    <Card>
      <TouchTarget
        accessibilityHint="Opens the notice"
        onPress={() => navigation.navigate(ROUTES.noticeDetail, params)}
        style={styles.summary}
      >
        <CountdownRing countdown={getCountdown(notice, today)} />
        <View style={styles.text}>
          <View style={styles.yearRow}>
            <AppText variant="overline" color="textSecondary">
              {notice.taxYear} notice
            </AppText>
            <Icon name="chevron-right" size={20} />
          </View>
          <AppText
            variant="title"
            color={nextEvent?.tone === 'danger' ? 'dangerText' : 'text'}
          >
            {headline}
          </AppText>
          {secondDateLine && (
            <AppText variant="captionStrong">{secondDateLine}</AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {formatCents(notice.assessedValueCents)} assessed
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {notice.fieldOffice}
          </AppText>
        </View>
      </TouchTarget>
      <ButtonRow>
        <ActionButton
          isCompact
          variant="tinted"
          icon="flag-plus-outline"
          label="Flag dispute"
          onPress={() => navigation.navigate(ROUTES.flagSheet, params)}
        />
        <ActionButton
          isCompact
          isPaidFeature
          icon="file-export-outline"
          label="Evidence PDF"
          onPress={() =>
            openGatedRoute('evidencePdf', ROUTES.evidencePdfSheet, params)
          }
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 16,
  },
  text: { flexGrow: 1, flexBasis: 140, gap: 2 },
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default ActiveNoticeCard;
