import { saveDisposalDetails } from '../../actions/inventory';
import ActionButton from '../../components/ActionButton';
import SwitchRow from '../../components/SwitchRow';
import DateField from '../../components/form/DateField';
import FormSheet from '../../components/form/FormSheet';
import { FLAG_TYPE_APPEARANCE } from '../../constants/appearance';
import { getAsset } from '../../database/assets';
import { countFlags } from '../../database/flags';
import { DISPUTE_GUIDANCE } from '../../domain/disputeGuidance';
import { disposalSchema } from '../../domain/schemas/asset';
import { useActionContext } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordForm } from '../../hooks/useRecordForm';
import PhotoField from '../photos/PhotoField';

/** Offers a ghost flag, a date and photos for an asset that is already marked disposed. Its result may be 'undo'. */
const DisposalSheet = ({ route }) => {
  const { assetId } = route.params;
  const context = useActionContext();
  const { showToast } = useFeedback();
  const asset = useDatabaseQuery(getAsset, assetId);
  const canAddFlag =
    useDatabaseQuery(countFlags, {
      assetIds: [assetId],
      type: 'ghost_asset',
    }) === 0;

  const form = useRecordForm({
    schema: disposalSchema,
    initialValues: {
      shouldAddFlag: canAddFlag,
      disposalDate: asset.disposalDate,
      draftPhotos: [],
    },
    onSave: values => {
      saveDisposalDetails(context, assetId, values);
      showToast('Details saved');
      form.closeForm();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Marked as disposed/ghost"
      subtitle={asset.name}
      submitLabel="Save details"
    >
      {canAddFlag && (
        <SwitchRow
          {...FLAG_TYPE_APPEARANCE.ghost_asset}
          title="Add a ghost asset flag"
          subtitle={DISPUTE_GUIDANCE.ghost_asset.summary}
          isOn={form.values.shouldAddFlag}
          onChange={isOn => form.setValue('shouldAddFlag', isOn)}
        />
      )}
      <DateField
        form={form}
        name="disposalDate"
        label="Disposal date"
        isOptional
      />
      <PhotoField form={form} assetId={assetId} assetStatus={asset.status} />
      <ActionButton
        isCompact
        variant="plain"
        icon="undo"
        label="Undo this answer"
        onPress={() => form.closeForm('undo')}
      />
    </FormSheet>
  );
};

export default DisposalSheet;
