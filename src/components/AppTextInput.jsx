import { TextInput } from 'react-native';
import { TEXT_VARIANTS } from '../constants/typography';
import { createStylesHook, usePalette } from '../hooks/useTheme';
import { MAX_FONT_SCALE } from './AppText';

/** A borderless input that fills the row of its container. */
const AppTextInput = ({ style, ...inputProps }) => {
  const styles = useStyles();
  const palette = usePalette();

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.textSecondary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
};

const useStyles = createStylesHook(palette => ({
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    color: palette.text,
  },
}));

export default AppTextInput;
