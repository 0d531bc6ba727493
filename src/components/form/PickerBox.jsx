import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import FieldBox from './FieldBox';

/** Shows the value of a field that is chosen rather than typed. */
const PickerBox = ({ valueText, placeholder, icon, hasError }) => (
  <FieldBox hasError={hasError}>
    <AppText
      variant="input"
      color={valueText ? 'text' : 'textSecondary'}
      numberOfLines={2}
      style={styles.value}
    >
      {valueText ?? placeholder}
    </AppText>
    <Icon name={icon} />
  </FieldBox>
);

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: 10 },
});

export default PickerBox;
