import { Text } from 'react-native';
import { TEXT_VARIANTS } from '../constants/typography';
import { usePalette } from '../hooks/useTheme';

export const MAX_FONT_SCALE = 2;

/** variant is a key of TEXT_VARIANTS, and color is the name of a palette token. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const palette = usePalette();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
};

export default AppText;
