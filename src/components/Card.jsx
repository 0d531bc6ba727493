import { View } from 'react-native';
import { RADII } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import TouchTarget from './TouchTarget';

/** The card is a button when it has onPress. */
const Card = ({ style, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? TouchTarget : View;

  return <Container style={[styles.card, style]} {...containerProps} />;
};

const useStyles = createStylesHook(palette => ({
  card: {
    gap: 14,
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 10px ${palette.shadow}`,
  },
}));

export default Card;
