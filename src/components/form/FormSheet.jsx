import BottomSheet from '../layout/BottomSheet';
import SheetContent from '../layout/SheetContent';
import FormActions from './FormActions';

const FormSheet = ({
  form,
  title,
  subtitle,
  submitLabel,
  submitVariant,
  children,
}) => (
  <BottomSheet
    title={title}
    subtitle={subtitle}
    footer={
      <FormActions form={form} label={submitLabel} variant={submitVariant} />
    }
  >
    <SheetContent ref={form.scrollViewRef}>{children}</SheetContent>
  </BottomSheet>
);

export default FormSheet;
