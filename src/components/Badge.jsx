import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/layout';
import { usePalette } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ label, icon, tone = 'primary', isSmall = false }) => {
  const palette = usePalette();

  return (
    <View
      style={[
        styles.badge,
        isSmall && styles.small,
        { backgroundColor: palette[`${tone}Tint`] },
      ]}
    >
      {icon && <Icon name={icon} size={14} color={`${tone}Text`} />}
      <AppText
        variant="badge"
        color={`${tone}Text`}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.badge,
  },
  small: { paddingHorizontal: 6, paddingVertical: 1 },
  label: { flexShrink: 1 },
});

export default Badge;
