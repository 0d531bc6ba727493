import { View } from 'react-native';
import { RADII } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

const FieldBox = ({ hasError = false, isFocused = false, children }) => {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  focused: {
    borderColor: palette.primaryText,
    boxShadow: `0 0 0 3px ${palette.primaryTint}`,
  },
  invalid: { borderColor: palette.dangerText },
}));

export default FieldBox;
