import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/layout';
import AppText from './AppText';
import Icon from './Icon';
import TouchTarget from './TouchTarget';

/** A long value wraps below its label. With onPress the value is a link. */
const LabeledValue = ({ label, value, onPress, children }) => {
  const content = (
    <View style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <View style={[styles.value, !onPress && styles.wrapping]}>
        <AppText
          variant="bodyMedium"
          color={onPress ? 'primaryText' : 'text'}
          style={styles.valueText}
        >
          {value}
        </AppText>
        {onPress && <Icon name="chevron-right" size={18} color="primaryText" />}
        {children}
      </View>
    </View>
  );

  return onPress ? (
    <TouchTarget aria-label={`${label}, ${value}`} onPress={onPress}>
      {content}
    </TouchTarget>
  ) : (
    <View accessible>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 2,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 11,
  },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  wrapping: { flexWrap: 'wrap', columnGap: 8 },
  valueText: { flexShrink: 1, maxWidth: '100%' },
});

export default LabeledValue;
