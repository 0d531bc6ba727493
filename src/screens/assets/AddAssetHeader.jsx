import BarHeader from '../../components/layout/BarHeader';
import { countAssets } from '../../database/assetTotals';
import { formatFreeAssetUsage } from '../../domain/tierLimits';
import { useIsPaid } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

function getUsageText(database, isPaid) {
  return isPaid ? null : formatFreeAssetUsage(countAssets(database));
}

const AddAssetHeader = () => {
  const usageText = useDatabaseQuery(getUsageText, useIsPaid());

  return <BarHeader isModal title="Add asset" subtitle={usageText} />;
};

export default AddAssetHeader;
