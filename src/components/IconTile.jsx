import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useTheme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'primary', size = 36 }) => {
  const palette = usePalette();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: palette[`${tone}Tint`],
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={`${tone}Text`} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
