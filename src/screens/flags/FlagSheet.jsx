import { createFlag, deleteFlags, editFlag } from '../../actions/flags';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import FormSheet from '../../components/form/FormSheet';
import MoneyField from '../../components/form/MoneyField';
import TextField from '../../components/form/TextField';
import { getAsset } from '../../database/assets';
import { getFlag } from '../../database/flags';
import { getNotice } from '../../database/notices';
import { DISPUTE_GUIDANCE } from '../../domain/disputeGuidance';
import { formatNoticeCaption } from '../../domain/noticeLabels';
import { flagSchema, toFlagFormValues } from '../../domain/schemas/flag';
import { useActionContext } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordForm } from '../../hooks/useRecordForm';
import FlagAssetField from './FlagAssetField';
import FlagTypeField from './FlagTypeField';

/** Edits params.flagId, or adds a flag to params.noticeId or params.assetId. */
const FlagSheet = ({ route }) => {
  const { flagId } = route.params;
  const context = useActionContext();
  const confirmAndDelete = useDeleteConfirmation();
  const { showToast } = useFeedback();
  const flag = useDatabaseQuery(getFlag, flagId) ?? route.params;
  const asset = useDatabaseQuery(getAsset, flag.assetId);
  const notice = useDatabaseQuery(getNotice, flag.noticeId ?? asset?.noticeId);

  const form = useRecordForm({
    schema: flagSchema,
    initialValues: toFlagFormValues({ ...flag, noticeId: notice?.id }),
    onSave: values => {
      if (flagId) {
        editFlag(context, flagId, values);
      } else {
        createFlag(context, values);
      }
      showToast('Flag saved');
      form.closeForm();
    },
  });
  const guidance = DISPUTE_GUIDANCE[form.values.type];

  const handleDelete = () =>
    confirmAndDelete({
      title: 'Delete this flag?',
      message: 'Its description is deleted too. This cannot be undone.',
      successMessage: 'Flag deleted',
      onDelete: () => {
        deleteFlags(context, [flagId]);
        form.closeForm();
      },
    });

  return (
    <FormSheet
      form={form}
      title={flagId ? 'Edit dispute point' : 'Flag a dispute point'}
      subtitle={notice ? formatNoticeCaption(notice) : asset?.name}
      submitLabel="Save flag"
    >
      <FlagTypeField form={form} />
      <TextField
        form={form}
        name="description"
        label="Description"
        placeholder="What the board should know"
        multiline
      />
      <MoneyField
        form={form}
        name="userFigure"
        label="Your figure"
        isOptional
      />
      {notice && <FlagAssetField form={form} />}
      {guidance && (
        <Banner
          icon="briefcase-outline"
          tone="neutral"
          title="People often bring"
          message={guidance.evidenceItems.map(item => `• ${item}`).join('\n')}
        />
      )}
      {flagId && (
        <ActionButton
          isCompact
          variant="dangerTinted"
          icon="trash-can-outline"
          label="Delete flag"
          onPress={handleDelete}
        />
      )}
    </FormSheet>
  );
};

export default FlagSheet;
