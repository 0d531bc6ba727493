import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import TitleHeader from '../../components/layout/TitleHeader';
import { formatCents } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { formatFreeAssetUsage } from '../../domain/tierLimits';
import { useIsPaid } from '../../hooks/useActionContext';

function formatSubtitle({ assetCount, costCents, taxYearCount }, isPaid) {
  const countText = formatCount(assetCount, 'asset');
  if (isPaid && taxYearCount > 1) {
    return joinDetails(countText, formatCount(taxYearCount, 'tax year'));
  }
  if (isPaid) {
    return joinDetails(
      countText,
      costCents > 0 && `${formatCents(costCents)} entered`,
    );
  }
  return formatFreeAssetUsage(assetCount);
}

const AssetListHeader = ({
  totals,
  query,
  hasBackButton,
  onQueryChange,
  onAdd,
}) => {
  const isPaid = useIsPaid();

  return (
    <TitleHeader
      title="Assets"
      subtitle={formatSubtitle(totals, isPaid)}
      hasBackButton={hasBackButton}
      action={
        <IconButton isInverse icon="plus" label="Add asset" onPress={onAdd} />
      }
    >
      {totals.assetCount > 0 && (
        <SearchField
          label="Search name, tag or location"
          value={query}
          onChange={onQueryChange}
        />
      )}
    </TitleHeader>
  );
};

export default AssetListHeader;
