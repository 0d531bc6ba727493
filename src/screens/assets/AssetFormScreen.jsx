import { createAsset, editAsset } from '../../actions/assets';
import ActionButton from '../../components/ActionButton';
import FormActions from '../../components/form/FormActions';
import BarHeader from '../../components/layout/BarHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import { getAsset } from '../../database/assets';
import { listNoticeSummaries } from '../../database/notices';
import { getDefaultNoticeId } from '../../domain/activeNotice';
import {
  assetSchema,
  getNextAssetFormValues,
  toAssetFormValues,
} from '../../domain/schemas/asset';
import { useActionContext } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useFlagPrompts } from '../flags/useFlagPrompts';
import AddAssetHeader from './AddAssetHeader';
import AssetFields from './AssetFields';

/** Edits params.assetId, or adds an asset that starts from params.defaults. */
const AssetFormScreen = ({ route }) => {
  const { assetId, defaults = {} } = route.params;
  const context = useActionContext();
  const { showToast } = useFeedback();
  const { reviewStatusFlags, confirmFlagMove } = useFlagPrompts();
  const asset = useDatabaseQuery(getAsset, assetId);
  const notices = useDatabaseQuery(listNoticeSummaries);
  const { noticeId = getDefaultNoticeId(notices) } = defaults;

  const handleCreate = async (values, intent) => {
    const newAssetId = createAsset(context, values);
    showToast('Asset saved');
    await reviewStatusFlags([newAssetId], values.status);
    if (intent === 'addAnother') {
      form.resetForm(getNextAssetFormValues(values));
      form.scrollToField('name');
      form.focusField('name');
    } else {
      form.closeForm();
    }
  };

  const handleEdit = async values => {
    if (!(await confirmFlagMove([assetId], values.noticeId))) {
      return;
    }
    editAsset(context, assetId, values);
    showToast('Asset saved');
    if (values.status !== asset.status) {
      await reviewStatusFlags([assetId], values.status);
    }
    form.closeForm();
  };

  const form = useRecordForm({
    schema: assetSchema,
    initialValues: toAssetFormValues(asset ?? { ...defaults, noticeId }),
    onSave: asset ? handleEdit : handleCreate,
  });

  const footer = (
    <FormActions form={form} label="Save asset">
      {!asset && (
        <ActionButton
          isCompact
          variant="tinted"
          label="Save and add another"
          onPress={() => form.submitForm('addAnother')}
        />
      )}
    </FormActions>
  );

  return (
    <ScreenFrame
      header={
        asset ? <BarHeader isModal title="Edit asset" /> : <AddAssetHeader />
      }
      footer={footer}
    >
      <ScrollContent ref={form.scrollViewRef}>
        <AssetFields form={form} assetId={assetId} notices={notices} />
      </ScrollContent>
    </ScreenFrame>
  );
};

export default AssetFormScreen;
