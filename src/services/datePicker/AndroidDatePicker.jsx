import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { toCalendarDate } from '../../domain/deadline';
import DatePickerButton from './DatePickerButton';
import { getPickerDate } from './getPickerDate';

const AndroidDatePicker = ({
  label,
  value,
  valueText,
  defaultValue,
  onChange,
  isSuspended,
  children,
}) => {
  const [isOpen, setIsOpen] = useState(false);

  // The dialog has its own window, which the lock screen cannot cover.
  useEffect(() => {
    if (isOpen && isSuspended) {
      DateTimePickerAndroid.dismiss('date');
    }
  }, [isOpen, isSuspended]);

  const handleClose = () => setIsOpen(false);

  const handleValueChange = (event, date) => {
    handleClose();
    onChange(toCalendarDate(date));
  };

  const handlePress = () => {
    setIsOpen(true);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getPickerDate(value ?? defaultValue),
      onValueChange: handleValueChange,
      onDismiss: handleClose,
      onError: handleClose,
    });
  };

  return (
    <DatePickerButton label={label} valueText={valueText} onPress={handlePress}>
      {children}
    </DatePickerButton>
  );
};

export default AndroidDatePicker;
