import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { usePalette } from '../hooks/useTheme';

/** Hidden from screen readers, because the glyph is a private-use character. */
const Icon = ({ name, size = 22, color = 'textSecondary' }) => {
  const palette = usePalette();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
    />
  );
};

export default Icon;
