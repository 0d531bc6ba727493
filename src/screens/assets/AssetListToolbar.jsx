import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import { ROUTES } from '../../constants/routes';
import { listAssetIds } from '../../database/assets';
import { getAssetTotals } from '../../database/assetTotals';
import { formatCents } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useOpenForResult } from '../../hooks/useRouteResult';

const SORT_OPTIONS = [
  {
    value: 'name',
    icon: 'sort-alphabetical-ascending',
    title: 'Name',
    subtitle: 'A to Z',
  },
  {
    value: 'cost',
    icon: 'currency-usd',
    title: 'Cost',
    subtitle: 'Highest first',
  },
  {
    value: 'year',
    icon: 'calendar-outline',
    title: 'Year',
    subtitle: 'Most recently acquired first',
  },
  {
    value: 'newest',
    icon: 'clock-outline',
    title: 'Newest',
    subtitle: 'Most recently added first',
  },
];

/** The count and cost of the filtered list, with its Sort and Select buttons. */
const AssetListToolbar = ({
  filters,
  sortKey,
  selection,
  spansTaxYears,
  onSortKeyChange,
}) => {
  const { database } = useActionContext().services;
  const runAction = useActionRunner();
  const openForResult = useOpenForResult();
  const { assetCount, costCents } = useDatabaseQuery(getAssetTotals, filters);
  // A total across tax years would count an asset once for each year.
  const showsCost = costCents > 0 && !spansTaxYears;
  const sortTitle = SORT_OPTIONS.find(({ value }) => value === sortKey).title;

  const handleSort = async () => {
    const result = await openForResult(ROUTES.optionSheet, {
      title: 'Sort by',
      options: SORT_OPTIONS,
      selectedValue: sortKey,
    });
    if (result) {
      onSortKeyChange(result);
    }
  };

  const handleSelect = () =>
    runAction(() =>
      selection.selectAssets(
        selection.isSelecting ? listAssetIds(database, filters) : [],
      ),
    );

  return (
    <View style={styles.toolbar}>
      <AppText
        accessibilityLiveRegion="polite"
        variant="captionStrong"
        color="textSecondary"
        style={styles.totals}
      >
        {joinDetails(
          formatCount(assetCount, 'asset'),
          showsCost && formatCents(costCents),
        )}
      </AppText>
      <ActionButton
        isCompact
        variant="plain"
        icon="swap-vertical"
        label={sortTitle}
        aria-label={`Sort by, ${sortTitle}`}
        onPress={handleSort}
        style={styles.button}
      />
      <ActionButton
        isCompact
        variant="plain"
        label={selection.isSelecting ? 'Select all' : 'Select'}
        isDisabled={assetCount === 0}
        onPress={handleSelect}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 12,
  },
  totals: { flexGrow: 1, flexBasis: '40%' },
  button: { gap: 2, paddingHorizontal: 8 },
});

export default AssetListToolbar;
