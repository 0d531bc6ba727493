import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../hooks/useTheme';
import RowContent from './RowContent';

/** A tap on the text toggles too, because the platform's Switch is under 44 points high. */
const SwitchRow = ({
  title,
  label = title,
  isOn,
  isDisabled = false,
  onChange,
  ...contentProps
}) => {
  const palette = usePalette();

  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={styles.content}
      >
        <RowContent title={title} {...contentProps} />
      </Pressable>
      <View>
        <Switch
          accessibilityLabel={label}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={palette.onPrimary}
          trackColor={{ false: palette.controlBorder, true: palette.primary }}
          ios_backgroundColor={palette.controlBorder}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1 },
});

export default SwitchRow;
