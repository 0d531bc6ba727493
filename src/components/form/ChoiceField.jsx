import { StyleSheet, View } from 'react-native';
import Chip from '../Chip';
import FieldFrame from './FieldFrame';

const ChoiceField = ({ form, name, label, labelsByValue }) => (
  <FieldFrame form={form} name={name} label={label}>
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {Object.entries(labelsByValue).map(([value, optionLabel]) => (
        <Chip
          key={value}
          isOnCard
          role="radio"
          style={styles.option}
          label={optionLabel}
          aria-checked={value === form.values[name]}
          isSelected={value === form.values[name]}
          onPress={() => form.setValue(name, value)}
        />
      ))}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 8 },
});

export default ChoiceField;
