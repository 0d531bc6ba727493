import { saveBusinessProfile } from '../../actions/settings';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { businessProfileSchema } from '../../domain/schemas/settings';
import { useActionContext, useAppStore } from '../../hooks/useActionContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordForm } from '../../hooks/useRecordForm';

const BusinessProfileSheet = () => {
  const context = useActionContext();
  const { showToast } = useFeedback();
  const { businessName, businessAddress, businessPhone } = useAppStore(
    state => state.settings,
  );

  const form = useRecordForm({
    schema: businessProfileSchema,
    initialValues: { businessName, businessAddress, businessPhone },
    onSave: async values => {
      await saveBusinessProfile(context, values);
      showToast('Business details saved');
      form.closeForm();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Business details"
      subtitle="Printed on both PDFs"
      submitLabel="Save details"
    >
      <TextField
        form={form}
        name="businessName"
        label="Business name"
        isOptional
        autoCapitalize="words"
        textContentType="organizationName"
        nextFieldName="businessAddress"
      />
      <TextField
        form={form}
        name="businessAddress"
        label="Address"
        isOptional
        autoCapitalize="words"
        autoComplete="street-address"
        nextFieldName="businessPhone"
      />
      <TextField
        form={form}
        name="businessPhone"
        label="Phone"
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
    </FormSheet>
  );
};

export default BusinessProfileSheet;
