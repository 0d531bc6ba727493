import AppText from './AppText';
import Icon from './Icon';
import ProBadge from './ProBadge';
import RowContent from './RowContent';
import TouchTarget from './TouchTarget';

const LinkRow = ({
  icon,
  tone,
  title,
  subtitle,
  value,
  isPaidFeature = false,
  onPress,
}) => (
  <TouchTarget
    aria-label={value ? `${title}, ${value}` : title}
    accessibilityHint={subtitle}
    onPress={onPress}
  >
    <RowContent icon={icon} tone={tone} title={title} subtitle={subtitle}>
      {Boolean(value) && <AppText variant="bodyStrong">{value}</AppText>}
      {isPaidFeature && <ProBadge />}
      {tone !== 'danger' && <Icon name="chevron-right" />}
    </RowContent>
  </TouchTarget>
);

export default LinkRow;
