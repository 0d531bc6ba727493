import { useIsPaid } from '../hooks/useActionContext';
import Badge from './Badge';

/** Marks a paid action for a free user. */
const ProBadge = () =>
  useIsPaid() ? null : <Badge isSmall label="Pro" tone="warning" />;

export default ProBadge;
