import { saveHearingDates } from '../../actions/notices';
import AppText from '../../components/AppText';
import DateField from '../../components/form/DateField';
import FormSheet from '../../components/form/FormSheet';
import { getNotice } from '../../database/notices';
import { formatNoticeCaption } from '../../domain/noticeLabels';
import { hearingDatesSchema } from '../../domain/schemas/notice';
import { useActionContext } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordForm } from '../../hooks/useRecordForm';

const HearingDatesSheet = ({ route }) => {
  const context = useActionContext();
  const { showToast } = useFeedback();
  const notice = useDatabaseQuery(getNotice, route.params.noticeId);

  const form = useRecordForm({
    schema: hearingDatesSchema,
    initialValues: {
      evidenceDueDate: notice.evidenceDueDate,
      hearingDate: notice.hearingDate,
    },
    onSave: values => {
      saveHearingDates(context, notice.id, values);
      showToast('Dates saved');
      form.closeForm();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Hearing dates"
      subtitle={formatNoticeCaption(notice)}
      submitLabel="Save dates"
    >
      <DateField
        form={form}
        name="evidenceDueDate"
        label="Evidence due date"
        isOptional
      />
      <DateField
        form={form}
        name="hearingDate"
        label="Hearing date"
        isOptional
      />
      <AppText variant="caption" color="textSecondary">
        Copy them from the board's letter. They appear on the Dashboard and on
        both PDFs. They do not send reminders.
      </AppText>
    </FormSheet>
  );
};

export default HearingDatesSheet;
