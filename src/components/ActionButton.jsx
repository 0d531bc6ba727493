import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../constants/layout';
import { usePalette } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import ProBadge from './ProBadge';
import TouchTarget from './TouchTarget';

const TOKENS_BY_VARIANT = {
  filled: { fill: 'primary', color: 'onPrimary' },
  tinted: { fill: 'primaryTint', color: 'primaryText' },
  plain: { color: 'primaryText' },
  danger: { fill: 'danger', color: 'onPrimary' },
  dangerTinted: { fill: 'dangerTint', color: 'dangerText' },
  inverse: { fill: 'onPrimary', color: 'inverseText' },
  inversePlain: { color: 'onPrimary' },
};

const ActionButton = ({
  label,
  icon,
  variant = 'filled',
  isCompact = false,
  isPaidFeature = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...targetProps
}) => {
  const palette = usePalette();
  const { fill, color } = TOKENS_BY_VARIANT[variant];

  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        { backgroundColor: palette[fill] },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
      {...targetProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isCompact ? 'control' : 'heading'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      {isPaidFeature && <ProBadge />}
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: MIN_TARGET_SIZE, gap: 6, paddingHorizontal: 12 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default ActionButton;
