import { startNextYear } from '../../actions/nextYear';
import { createNotice, editNotice } from '../../actions/notices';
import FormActions from '../../components/form/FormActions';
import BarHeader from '../../components/layout/BarHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import { getNotice } from '../../database/notices';
import { getYear } from '../../domain/calendarDate';
import {
  noticeSchema,
  toNextYearFormValues,
  toNoticeFormValues,
} from '../../domain/schemas/notice';
import {
  useActionContext,
  useSetting,
  useToday,
} from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordForm } from '../../hooks/useRecordForm';
import NextYearOptions from './NextYearOptions';
import NoticeFields from './NoticeFields';

/** Edits params.noticeId, starts the year after params.sourceNoticeId, or else adds a notice. */
function useFormMode({ noticeId, sourceNoticeId } = {}) {
  const context = useActionContext();
  const notice = useDatabaseQuery(getNotice, noticeId ?? sourceNoticeId);
  const stateCode = useSetting('defaultState');
  const taxYear = getYear(useToday());

  if (notice && noticeId) {
    return {
      title: 'Edit notice',
      initialValues: toNoticeFormValues(notice),
      saveNotice: values => editNotice(context, noticeId, values),
    };
  }
  if (notice) {
    return {
      title: 'Start next year',
      sourceNotice: notice,
      initialValues: toNextYearFormValues(notice),
      saveNotice: values => startNextYear(context, sourceNoticeId, values),
    };
  }
  return {
    title: 'Add notice',
    initialValues: toNoticeFormValues({ taxYear, stateCode }),
    saveNotice: values => createNotice(context, values),
  };
}

const NoticeFormScreen = ({ route }) => {
  const { title, sourceNotice, initialValues, saveNotice } = useFormMode(
    route.params,
  );
  const { showToast } = useFeedback();

  const form = useRecordForm({
    schema: noticeSchema,
    initialValues,
    onSave: async values => {
      const newNoticeId = await saveNotice(values);
      showToast(
        sourceNotice ? `${values.taxYear} notice saved` : 'Notice saved',
      );
      form.closeForm(newNoticeId);
    },
  });

  return (
    <ScreenFrame
      header={<BarHeader isModal title={title} />}
      footer={<FormActions form={form} label="Save notice" />}
    >
      <ScrollContent ref={form.scrollViewRef}>
        {sourceNotice && (
          <NextYearOptions form={form} sourceNotice={sourceNotice} />
        )}
        <NoticeFields form={form} />
      </ScrollContent>
    </ScreenFrame>
  );
};

export default NoticeFormScreen;
