import { View } from 'react-native';
import { RADII } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({ label, value, onChange, isOutlined = false }) => {
  const styles = useStyles();

  return (
    <View style={[styles.field, isOutlined && styles.outlined]}>
      <Icon name="magnify" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  outlined: { borderWidth: 1, borderColor: palette.controlBorder },
}));

export default SearchField;
