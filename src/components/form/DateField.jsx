import { StyleSheet, View } from 'react-native';
import { formatLongDate } from '../../domain/calendarDate';
import {
  useActionContext,
  useAppStore,
  useToday,
} from '../../hooks/useActionContext';
import { usePalette } from '../../hooks/useTheme';
import { isContentHidden } from '../../store';
import IconButton from '../IconButton';
import FieldFrame from './FieldFrame';
import PickerBox from './PickerBox';
import { MIN_TARGET_SIZE } from '../../constants/layout';

const DateField = ({ form, name, label, isOptional = false }) => {
  const { DatePicker } = useActionContext().services;
  const palette = usePalette();
  const today = useToday();
  const isSuspended = useAppStore(isContentHidden);
  const value = form.values[name];
  const valueText = value ? formatLongDate(value) : undefined;
  const canClear = isOptional && value !== null;

  const handleChange = calendarDate => {
    form.setValue(name, calendarDate);
    form.setTouched(name);
  };

  return (
    <FieldFrame form={form} name={name} label={label} isOptional={isOptional}>
      <View>
        <DatePicker
          label={label}
          value={value}
          valueText={valueText ?? 'No date'}
          defaultValue={today}
          onChange={handleChange}
          isSuspended={isSuspended}
          accentColor={palette.primaryText}
        >
          <View style={canClear && styles.clearable}>
            <PickerBox
              icon="calendar-outline"
              valueText={valueText}
              placeholder="Choose a date"
              hasError={Boolean(form.getError(name))}
            />
          </View>
        </DatePicker>
        {canClear && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle-outline"
              label={`Clear ${label.toLowerCase()}`}
              onPress={() => handleChange(null)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  clearable: { marginRight: MIN_TARGET_SIZE },
  // Positioned absolutely, so that the iOS picker below the box keeps the full width.
  clearButton: { position: 'absolute', top: 2, right: 0 },
});

export default DateField;
