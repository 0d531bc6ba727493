import { RADII } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import TouchTarget from './TouchTarget';

const Chip = ({
  label,
  icon,
  hasMenu = false,
  isOnCard = false,
  isSelected = false,
  style,
  ...targetProps
}) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <TouchTarget
      aria-label={label}
      style={[
        styles.chip,
        isOnCard && styles.onCard,
        isSelected && styles.selected,
        style,
      ]}
      {...targetProps}
    >
      {icon && (
        <Icon
          name={icon}
          size={18}
          color={isSelected ? color : 'textSecondary'}
        />
      )}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={18} color={color} />}
    </TouchTarget>
  );
};

const useStyles = createStylesHook(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: 256,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  onCard: { backgroundColor: palette.surfaceMuted },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
  label: { flexShrink: 1 },
}));

export default Chip;
