import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard, Text } from 'react-native';
import AndroidDatePicker from '../../src/services/datePicker/AndroidDatePicker';
import IosDatePicker from '../../src/services/datePicker/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LABEL = 'Appeal deadline';
const handleChange = jest.fn();

function buildField(DatePicker, props) {
  return (
    <DatePicker
      label={LABEL}
      value="2027-04-09"
      valueText="April 9, 2027"
      defaultValue="2027-01-09"
      onChange={handleChange}
      {...props}
    >
      <Text>Field box</Text>
    </DatePicker>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openPicker(DatePicker, props) {
  render(buildField(DatePicker, props));
  pressButton(LABEL);
}

function getLastProps(nativePicker) {
  return nativePicker.mock.lastCall[0];
}

function selectDate(nativePicker, date) {
  act(() => getLastProps(nativePicker).onValueChange({}, date));
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each([
  ['Android', AndroidDatePicker, DateTimePickerAndroid.open],
  ['iOS', IosDatePicker, DateTimePicker],
])('%s field', (platform, DatePicker, nativePicker) => {
  test('is a button with the label and the value', () => {
    render(buildField(DatePicker));

    expect(
      screen.getByRole('button', { name: LABEL }),
    ).toHaveAccessibilityValue({ text: 'April 9, 2027' });
  });

  test('dismisses the keyboard when it opens', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    openPicker(DatePicker);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test.each(['Pacific/Honolulu', 'Pacific/Guam'])(
    'opens at local noon of the value in %s',
    timeZone => {
      setTimeZone(timeZone);

      openPicker(DatePicker);

      expect(getLastProps(nativePicker).value).toEqual(
        new Date(2027, 3, 9, 12),
      );
    },
  );

  test('opens at defaultValue when the value is null', () => {
    openPicker(DatePicker, { value: null });

    expect(getLastProps(nativePicker).value).toEqual(new Date(2027, 0, 9, 12));
  });
});

describe('Android dialog', () => {
  test('reports the local calendar date of the selection', () => {
    openPicker(AndroidDatePicker);

    selectDate(DateTimePickerAndroid.open, new Date(2027, 4, 17, 23, 30));

    expect(handleChange.mock.calls).toEqual([['2027-05-17']]);
  });

  test('reports nothing when dismissed', () => {
    openPicker(AndroidDatePicker);

    act(() => getLastProps(DateTimePickerAndroid.open).onDismiss());

    expect(handleChange).not.toHaveBeenCalled();
  });

  test('closes when suspended', () => {
    openPicker(AndroidDatePicker);

    screen.rerender(buildField(AndroidDatePicker, { isSuspended: true }));

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date']]);
  });
});

describe('iOS calendar', () => {
  test('reports the local calendar date of the selection without waiting for Done', () => {
    openPicker(IosDatePicker);

    selectDate(DateTimePicker, new Date(2027, 4, 17, 23, 30));

    expect(handleChange.mock.calls).toEqual([['2027-05-17']]);
  });

  test('reports the preselected date on Done', () => {
    openPicker(IosDatePicker, { value: null });

    pressButton('Done');

    expect(handleChange.mock.calls).toEqual([['2027-01-09']]);
  });

  test('restores the previous value on Cancel', () => {
    openPicker(IosDatePicker);
    screen.rerender(buildField(IosDatePicker, { value: '2027-05-17' }));

    pressButton('Cancel');

    expect(handleChange.mock.calls).toEqual([['2027-04-09']]);
    expect(screen.getByRole('button', { name: LABEL })).toBeCollapsed();
  });

  test('closes when suspended', () => {
    openPicker(IosDatePicker);

    screen.rerender(buildField(IosDatePicker, { isSuspended: true }));

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  test.each([
    ['spinner', 320],
    ['inline', 390],
  ])('uses the %s display in a %i-point window', (expectedDisplay, width) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width } });

    openPicker(IosDatePicker);

    expect(getLastProps(DateTimePicker).display).toBe(expectedDisplay);
  });
});
