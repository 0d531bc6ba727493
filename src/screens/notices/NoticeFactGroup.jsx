import { useNavigation } from '@react-navigation/native';
import Badge from '../../components/Badge';
import LabeledValue from '../../components/LabeledValue';
import RowGroup from '../../components/RowGroup';
import { ROUTES } from '../../constants/routes';
import { formatMediumDate } from '../../domain/calendarDate';
import { getStateReference } from '../../domain/stateReferences';
import { useToday } from '../../hooks/useActionContext';
import NextReminderValue from './NextReminderValue';
import { getCountdown } from './countdown';

const NoticeFactGroup = ({ notice }) => {
  const navigation = useNavigation();
  const { label, tone, daysLeft } = getCountdown(notice, useToday());
  const isOpen = notice.status === 'open';

  // A stored date prints on the PDFs, so it stays editable under any status.
  const renderHearingDate = (dateLabel, date) =>
    (notice.status === 'filed' || date) && (
      <LabeledValue
        label={dateLabel}
        value={date ? formatMediumDate(date) : 'Add date'}
        onPress={() =>
          navigation.navigate(ROUTES.hearingDatesSheet, { noticeId: notice.id })
        }
      />
    );

  return (
    <RowGroup>
      {renderHearingDate('Evidence due', notice.evidenceDueDate)}
      {renderHearingDate('Hearing', notice.hearingDate)}
      <LabeledValue
        label="Appeal deadline"
        value={formatMediumDate(notice.appealDeadline)}
      >
        {isOpen && (
          <Badge label={daysLeft < 0 ? 'Deadline passed' : label} tone={tone} />
        )}
      </LabeledValue>
      {isOpen && <NextReminderValue noticeId={notice.id} />}
      {notice.noticeDate && (
        <LabeledValue
          label="Notice date"
          value={formatMediumDate(notice.noticeDate)}
        />
      )}
      <LabeledValue label="Field office" value={notice.fieldOffice} />
      {notice.accountNumber && (
        <LabeledValue label="Account" value={notice.accountNumber} />
      )}
      <LabeledValue
        label="State"
        value={`${getStateReference(notice.stateCode).name} appeal basics`}
        onPress={() =>
          navigation.navigate(ROUTES.stateReference, {
            stateCode: notice.stateCode,
          })
        }
      />
    </RowGroup>
  );
};

export default NoticeFactGroup;
