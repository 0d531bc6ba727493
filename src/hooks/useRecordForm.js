import { useFormik, yupToFormErrors } from 'formik';
import { useRef } from 'react';
import { UpgradeRequiredError } from '../domain/tierLimits';
import { useToday } from './useActionContext';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeatureGate } from './useFeatureGate';
import { useFieldFocus } from './useFieldFocus';

function getFieldErrors(schema, values, today) {
  try {
    schema.validateSync(values, {
      abortEarly: false,
      context: { today },
    });
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}

/**
 * The behavior that every form shares. onSave(values, intent) receives valid
 * values and the argument of submitForm. The form keeps its input when onSave
 * throws. The fields of schema must be in display order. hasChanges, when
 * given, overrides whether leaving asks first.
 */
export function useRecordForm({ schema, initialValues, hasChanges, onSave }) {
  const today = useToday();
  const fieldFocus = useFieldFocus();
  const { requestFeature } = useFeatureGate();
  // A ref, because a second tap can arrive before React renders the first.
  const submissionRef = useRef(null);

  const saveValues = async (values, helpers) => {
    helpers.setStatus(null);
    try {
      await onSave(values, submissionRef.current.intent);
    } catch (error) {
      if (!(error instanceof UpgradeRequiredError)) {
        helpers.setStatus('failed');
      } else if (await requestFeature(error.feature)) {
        await saveValues(values, helpers);
      }
    }
  };

  const formik = useFormik({
    initialValues,
    onSubmit: saveValues,
    validate: values => getFieldErrors(schema, values, today),
    // errors below is computed in the same render as the change.
    validateOnChange: false,
    validateOnBlur: false,
  });
  const errors = getFieldErrors(schema, formik.values, today);
  const closeForm = useDiscardGuard({
    hasChanges: hasChanges ?? formik.dirty,
    isSaving: formik.isSubmitting,
  });

  const submitForm = async intent => {
    if (submissionRef.current) {
      return;
    }
    submissionRef.current = { intent };
    try {
      await formik.submitForm();
    } finally {
      submissionRef.current = null;
    }
    const invalidFieldName = Object.keys(schema.fields).find(
      name => errors[name],
    );
    if (invalidFieldName) {
      fieldFocus.scrollToField(invalidFieldName);
    }
  };

  return {
    ...fieldFocus,
    values: formik.values,
    isSaving: formik.isSubmitting,
    hasSaveFailed: formik.status === 'failed',
    getError: name => (formik.touched[name] ? errors[name] : undefined),
    setValue: formik.setFieldValue,
    setTouched: formik.setFieldTouched,
    resetForm: values => formik.resetForm({ values }),
    submitForm,
    closeForm,
  };
}
