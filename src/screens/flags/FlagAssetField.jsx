import SelectField from '../../components/form/SelectField';
import { ROUTES } from '../../constants/routes';
import { getAsset } from '../../database/assets';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useOpenForResult } from '../../hooks/useRouteResult';

const FlagAssetField = ({ form }) => {
  const { noticeId, assetId } = form.values;
  const asset = useDatabaseQuery(getAsset, assetId);
  const openForResult = useOpenForResult();

  return (
    <SelectField
      form={form}
      name="assetId"
      label="Asset"
      isOptional
      valueText={asset?.name}
      placeholder="No asset"
      pickValue={() =>
        openForResult(ROUTES.assetPickerSheet, {
          noticeId,
          selectedAssetId: assetId,
        })
      }
    />
  );
};

export default FlagAssetField;
