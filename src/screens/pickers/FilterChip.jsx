import Chip from '../../components/Chip';
import { ROUTES } from '../../constants/routes';
import { useOpenForResult } from '../../hooks/useRouteResult';

const ALL_OPTION = {
  value: '',
  icon: 'filter-off-outline',
  tone: 'neutral',
  title: 'All',
};

/** An undefined value means that the filter is off. */
const FilterChip = ({ name, options, value, valueText, onChange }) => {
  const openForResult = useOpenForResult();
  const isActive = value !== undefined;

  const handlePress = async () => {
    const result = await openForResult(ROUTES.optionSheet, {
      title: `Filter by ${name.toLowerCase()}`,
      options: [ALL_OPTION, ...options],
      selectedValue: isActive ? value : ALL_OPTION.value,
    });
    if (result !== undefined) {
      onChange(result === ALL_OPTION.value ? undefined : result);
    }
  };

  return (
    <Chip
      hasMenu
      label={isActive ? valueText : name}
      aria-label={`${name} filter, ${isActive ? valueText : ALL_OPTION.title}`}
      isSelected={isActive}
      onPress={handlePress}
    />
  );
};

export default FilterChip;
