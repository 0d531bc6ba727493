import { View } from 'react-native';
import AppText from '../../components/AppText';
import { FIGURES_LABEL, UNKNOWN_COST_LABEL } from '../../domain/labels';
import { formatCents } from '../../domain/money';
import { formatAssetsWithout } from '../../domain/text';
import { createStylesHook } from '../../hooks/useTheme';

/** The two figures side by side. Nothing may compare them: the app does not judge an assessment. */
const FigurePair = ({ notice, totals }) => {
  const styles = useStyles();
  const hasCost = totals.missingCostCount < totals.assetCount;
  const figures = [
    { label: 'Assessed value', amount: formatCents(notice.assessedValueCents) },
    {
      label: 'Your cost total',
      amount: hasCost ? formatCents(totals.costCents) : UNKNOWN_COST_LABEL,
    },
  ];

  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        {figures.map(({ label, amount }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="overline" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {amount}
            </AppText>
          </View>
        ))}
      </View>
      {notice.marketValueCents !== null && (
        <AppText variant="captionStrong">
          Market value {formatCents(notice.marketValueCents)} on the notice
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {FIGURES_LABEL}
      </AppText>
      {totals.missingCostCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {formatAssetsWithout(totals.missingCostCount, 'cost entered')}
        </AppText>
      )}
    </View>
  );
};

const DIVIDER_GAP = 10;

const useStyles = createStylesHook(palette => ({
  container: { overflow: 'hidden' },
  // The negative margin clips the divider of each figure that starts a line.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    rowGap: 12,
    marginBottom: 6,
    marginLeft: -DIVIDER_GAP - 1,
  },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    paddingLeft: DIVIDER_GAP,
    borderLeftWidth: 1,
    borderLeftColor: palette.border,
  },
}));

export default FigurePair;
