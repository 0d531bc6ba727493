import { TextInput, View } from 'react-native';

/** A test picks a date with fireEvent.changeText(input, 'YYYY-MM-DD'). */
const FakeDatePicker = ({ label, value, onChange, children }) => (
  <View>
    {children}
    <TextInput
      accessibilityLabel={label}
      value={value ?? ''}
      onChangeText={onChange}
    />
  </View>
);

export default FakeDatePicker;
