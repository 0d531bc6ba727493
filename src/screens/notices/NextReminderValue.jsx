import { useNavigation } from '@react-navigation/native';
import LabeledValue from '../../components/LabeledValue';
import { ROUTES } from '../../constants/routes';
import { formatReminderTime } from '../../domain/reminderSchedule';
import { useToday } from '../../hooks/useActionContext';
import { useUpcomingReminders } from '../../hooks/useUpcomingReminders';

const NextReminderValue = ({ noticeId }) => {
  const navigation = useNavigation();
  const today = useToday();
  const deadlineReminders = useUpcomingReminders().filter(
    reminder => reminder.noticeId === noticeId && reminder.kind !== 'annual',
  );
  const nextReminder = deadlineReminders.find(reminder => reminder.enabled);

  if (deadlineReminders.length === 0) {
    return (
      <LabeledValue label="Reminder" value="None left for this deadline" />
    );
  }
  return (
    <LabeledValue
      label="Reminder"
      value={
        nextReminder ? formatReminderTime(nextReminder, today) : 'Switched off'
      }
      onPress={() => navigation.navigate(ROUTES.deadlineReminders)}
    />
  );
};

export default NextReminderValue;
