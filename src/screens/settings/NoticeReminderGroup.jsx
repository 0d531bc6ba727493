import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { setReminderEnabled } from '../../actions/reminders';
import GroupHeading from '../../components/GroupHeading';
import LinkRow from '../../components/LinkRow';
import RowContent from '../../components/RowContent';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { ROUTES } from '../../constants/routes';
import { REMINDER_KIND_LABELS } from '../../domain/labels';
import { formatNoticeName } from '../../domain/noticeLabels';
import { formatReminderTime } from '../../domain/reminderSchedule';
import { joinDetails } from '../../domain/text';
import {
  useActionContext,
  useIsPaid,
  useToday,
} from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';

const NoticeReminderGroup = ({ notice, reminders }) => {
  const context = useActionContext();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const isPaid = useIsPaid();
  const today = useToday();

  return (
    <View style={styles.group}>
      <GroupHeading
        isMinor
        title={joinDetails(formatNoticeName(notice), notice.accountNumber)}
      />
      <RowGroup>
        {reminders.length === 0 && (
          <RowContent
            icon="bell-sleep-outline"
            tone="neutral"
            title="None left for this deadline"
            subtitle="Every reminder time has passed."
          />
        )}
        {reminders.map(reminder => (
          <SwitchRow
            key={reminder.id}
            icon={
              reminder.kind === 'annual'
                ? 'calendar-refresh-outline'
                : 'bell-outline'
            }
            title={REMINDER_KIND_LABELS[reminder.kind]}
            label={`${REMINDER_KIND_LABELS[reminder.kind]}, ${formatReminderTime(reminder, today)}`}
            subtitle={formatReminderTime(reminder, today)}
            isOn={reminder.enabled}
            onChange={isOn =>
              runAction(() => setReminderEnabled(context, reminder.id, isOn))
            }
          />
        ))}
        {isPaid && !notice.noticeDate && (
          <LinkRow
            icon="calendar-refresh-outline"
            tone="neutral"
            title={REMINDER_KIND_LABELS.annual}
            subtitle="Needs a notice date. Tap to add it."
            onPress={() =>
              navigation.navigate(ROUTES.noticeForm, { noticeId: notice.id })
            }
          />
        )}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: 10 },
});

export default NoticeReminderGroup;
