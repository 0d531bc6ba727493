import Badge from '../../components/Badge';
import { ASSET_STATUS_APPEARANCE } from '../../constants/appearance';
import { ASSET_STATUS_LABELS } from '../../domain/labels';

const AssetStatusBadge = ({ status }) => (
  <Badge
    label={ASSET_STATUS_LABELS[status]}
    tone={ASSET_STATUS_APPEARANCE[status].tone}
  />
);

export default AssetStatusBadge;
