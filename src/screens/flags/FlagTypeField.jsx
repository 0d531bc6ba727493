import { StyleSheet, View } from 'react-native';
import ChoiceRow from '../../components/ChoiceRow';
import FieldFrame from '../../components/form/FieldFrame';
import { FLAG_TYPE_APPEARANCE } from '../../constants/appearance';
import { DISPUTE_GUIDANCE } from '../../domain/disputeGuidance';
import { FLAG_TYPE_LABELS } from '../../domain/labels';

const FlagTypeField = ({ form }) => (
  <FieldFrame form={form} name="type" showsErrorFirst>
    <View role="radiogroup" aria-label="Dispute type" style={styles.options}>
      {Object.entries(FLAG_TYPE_LABELS).map(([type, label]) => (
        <ChoiceRow
          key={type}
          {...FLAG_TYPE_APPEARANCE[type]}
          title={label}
          subtitle={DISPUTE_GUIDANCE[type].summary}
          isSelected={type === form.values.type}
          onPress={() => form.setValue('type', type)}
        />
      ))}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({
  options: { gap: 6 },
});

export default FlagTypeField;
