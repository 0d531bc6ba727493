import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography';
import { toCalendarDate } from '../../domain/deadline';
import DatePickerButton from './DatePickerButton';
import { getPickerDate } from './getPickerDate';

/** In a narrower window, a card has no room for the 320-point calendar. */
const MIN_CALENDAR_WINDOW_WIDTH = 375;

const TextButton = ({ label, textStyle, onPress }) => (
  <Pressable
    accessibilityRole="button"
    onPress={onPress}
    style={({ pressed }) => [styles.button, pressed && styles.pressed]}
  >
    <Text style={textStyle}>{label}</Text>
  </Pressable>
);

/** Reports each tapped day at once, because the form can be saved while the calendar is open. */
const IosDatePicker = ({
  label,
  value,
  valueText,
  defaultValue,
  onChange,
  isSuspended,
  accentColor,
  children,
}) => {
  const { width } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [valueOnOpen, setValueOnOpen] = useState(null);
  const isOpen = isExpanded && !isSuspended;
  const displayedDate = value ?? defaultValue;

  const handleOpen = () => {
    setValueOnOpen(value);
    setIsExpanded(true);
  };

  const handleCancel = () => {
    setIsExpanded(false);
    if (value !== valueOnOpen) {
      onChange(valueOnOpen);
    }
  };

  // iOS emits no event for the preselected day, so Done reports it.
  const handleDone = () => {
    setIsExpanded(false);
    onChange(displayedDate);
  };

  return (
    <View>
      <DatePickerButton
        label={label}
        valueText={valueText}
        isExpanded={isOpen}
        onPress={isOpen ? () => setIsExpanded(false) : handleOpen}
      >
        {children}
      </DatePickerButton>
      {isOpen && (
        <View style={styles.panel}>
          <DateTimePicker
            mode="date"
            display={width >= MIN_CALENDAR_WINDOW_WIDTH ? 'inline' : 'spinner'}
            value={getPickerDate(displayedDate)}
            accentColor={accentColor}
            onValueChange={(event, date) => onChange(toCalendarDate(date))}
            style={styles.picker}
          />
          <View style={styles.buttonRow}>
            <TextButton
              label="Cancel"
              textStyle={[styles.cancelText, { color: accentColor }]}
              onPress={handleCancel}
            />
            <TextButton
              label="Done"
              textStyle={[styles.doneText, { color: accentColor }]}
              onPress={handleDone}
            />
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Extends into the card's padding: the spinner needs 280 points.
  panel: { marginHorizontal: -12, marginTop: 4 },
  picker: { alignSelf: 'center', maxWidth: '100%' },
  buttonRow: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { justifyContent: 'center', minHeight: 44, paddingHorizontal: 16 },
  pressed: { opacity: 0.6 },
  cancelText: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  doneText: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16 },
});

export default IosDatePicker;
