import { Children } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../hooks/useTheme';
import Card from './Card';

/** A card with a divider between its children. */
const RowGroup = ({ children }) => {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  card: { gap: 0, paddingVertical: 2 },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
}));

export default RowGroup;
