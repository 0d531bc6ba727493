import TouchTarget from '../TouchTarget';
import FieldFrame from './FieldFrame';
import PickerBox from './PickerBox';

/** pickValue() opens a picker and resolves to the new value, or to undefined on dismissal. */
const SelectField = ({
  form,
  name,
  label,
  isOptional,
  valueText,
  placeholder,
  pickValue,
}) => {
  const handlePress = async () => {
    const value = await pickValue();
    if (value !== undefined) {
      form.setValue(name, value);
    }
  };

  return (
    <FieldFrame form={form} name={name} label={label} isOptional={isOptional}>
      <TouchTarget
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={handlePress}
      >
        <PickerBox
          icon="chevron-down"
          valueText={valueText}
          placeholder={placeholder}
          hasError={Boolean(form.getError(name))}
        />
      </TouchTarget>
    </FieldFrame>
  );
};

export default SelectField;
