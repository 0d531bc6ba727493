import { View } from 'react-native';
import { RADII } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import AppText from './AppText';
import TouchTarget from './TouchTarget';

const SegmentedControl = ({ label, labelsByValue, value, onChange }) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {Object.entries(labelsByValue).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <TouchTarget
            key={optionValue}
            role="radio"
            aria-label={optionLabel}
            aria-checked={isSelected}
            onPress={isSelected ? undefined : () => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="control"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {optionLabel}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.control + 3,
    backgroundColor: palette.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: palette.primary },
}));

export default SegmentedControl;
