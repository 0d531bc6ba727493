import { RADII } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import RowContent from './RowContent';
import SelectionMark from './SelectionMark';
import TouchTarget from './TouchTarget';

const ChoiceRow = ({
  role = 'radio',
  title,
  label = title,
  subtitle,
  isSelected,
  onPress,
  ...contentProps
}) => {
  const styles = useStyles();

  return (
    <TouchTarget
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <RowContent
        title={title}
        subtitle={subtitle}
        subtitleLineCount={3}
        {...contentProps}
      >
        <SelectionMark isSelected={isSelected} />
      </RowContent>
    </TouchTarget>
  );
};

const useStyles = createStylesHook(palette => ({
  row: {
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  selected: {
    borderColor: palette.primaryText,
    backgroundColor: palette.surfaceMuted,
  },
}));

export default ChoiceRow;
