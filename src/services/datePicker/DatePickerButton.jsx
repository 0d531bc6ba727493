import { Keyboard, Pressable, StyleSheet } from 'react-native';

const DatePickerButton = ({
  label,
  valueText,
  isExpanded,
  onPress,
  children,
}) => {
  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      accessibilityState={{ expanded: isExpanded }}
      onPress={handlePress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

export default DatePickerButton;
