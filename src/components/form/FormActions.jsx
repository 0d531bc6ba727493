import ActionButton from '../ActionButton';
import ButtonRow from '../ButtonRow';
import ErrorMessage from './ErrorMessage';

/** The submit button, below the message of a failed save. children is an optional second button. */
const FormActions = ({ form, children, ...buttonProps }) => (
  <>
    {form.hasSaveFailed && (
      <ErrorMessage message="Couldn't save. What you entered is still here. Check that your phone has free storage, then try again." />
    )}
    <ButtonRow>
      {children}
      <ActionButton
        isCompact={Boolean(children)}
        isBusy={form.isSaving}
        onPress={() => form.submitForm()}
        {...buttonProps}
      />
    </ButtonRow>
  </>
);

export default FormActions;
