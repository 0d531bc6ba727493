import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import SelectionMark from '../../components/SelectionMark';
import { createStylesHook } from '../../hooks/useTheme';
import { describeProduct } from './paywallText';

const PlanCard = ({ product, isSelected, onPress }) => {
  const styles = useStyles();
  const { title, badge, subtitle } = describeProduct(product);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="heading">{title}</AppText>
          {badge && <Badge tone="success" label={badge} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <AppText variant="heading">{product.priceLabel}</AppText>
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  selected: { borderColor: palette.primaryText },
  text: { flexGrow: 1, flexBasis: '50%' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
}));

export default PlanCard;
