import { deleteAllData } from '../../actions/dataReset';
import Banner from '../../components/Banner';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { deleteAllDataSchema } from '../../domain/schemas/settings';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useRecordForm } from '../../hooks/useRecordForm';

const DeleteAllDataSheet = () => {
  const context = useActionContext();
  const runAction = useActionRunner();

  const form = useRecordForm({
    schema: deleteAllDataSchema,
    initialValues: { confirmation: '' },
    hasChanges: false,
    onSave: () => runAction(() => deleteAllData(context)),
  });

  return (
    <FormSheet
      form={form}
      title="Delete all data"
      submitLabel="Delete everything"
      submitVariant="danger"
    >
      <Banner
        icon="alert-outline"
        tone="danger"
        title="This cannot be undone"
        message="Every notice, asset, flag, photo, reminder and setting is removed from this phone. Your purchase stays, and so do PDFs you have already shared."
      />
      <TextField
        form={form}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
};

export default DeleteAllDataSheet;
