import { useState } from 'react';
import { View } from 'react-native';

const PreviewDatePicker = ({
  label,
  value,
  onChange,
  isSuspended,
  children,
}) => {
  // Holds partly typed dates, such as year 0020, which the form must not get.
  const [draftValue, setDraftValue] = useState(null);

  const handleChange = ({ target }) => {
    const isComplete = target.value !== '' && target.validity.valid;
    setDraftValue(isComplete ? null : target.value);
    if (isComplete) {
      onChange(target.value);
    }
  };

  return (
    <View>
      {children}
      <input
        type="date"
        className="date-input"
        aria-label={label}
        min="1900-01-01"
        max="9999-12-31"
        disabled={isSuspended}
        value={draftValue ?? value ?? ''}
        onChange={handleChange}
        onBlur={() => setDraftValue(null)}
        onClick={({ target }) => target.showPicker()}
      />
    </View>
  );
};

export default PreviewDatePicker;
