import { RADII } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import Icon from './Icon';
import TouchTarget from './TouchTarget';

/** isInverse is for a button on the gradient or on a photo. */
const IconButton = ({
  icon,
  label,
  isInverse = false,
  isDisabled = false,
  onPress,
}) => {
  const styles = useStyles();

  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isInverse && styles.inverse,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        size={24}
        color={isInverse ? 'onPrimary' : 'textSecondary'}
      />
    </TouchTarget>
  );
};

const useStyles = createStylesHook(palette => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  inverse: { backgroundColor: palette.onPrimaryOverlay },
  disabled: { opacity: 0.35 },
}));

export default IconButton;
