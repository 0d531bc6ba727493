import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../constants/layout';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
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
  // Compact buttons come in pairs, which fit a narrow phone only without icons.
  const isIconOmitted = useIsNarrowWindow() && isCompact && variant !== 'plain';
  const hasIcon = Boolean(icon) && !isIconOmitted;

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
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={palette[color]}
          style={!hasIcon && StyleSheet.absoluteFill}
        />
      )}
      {!isBusy && hasIcon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isCompact ? 'control' : 'heading'}
        color={color}
        style={[styles.label, isBusy && !hasIcon && styles.hidden]}
      >
        {label}
      </AppText>
      {isPaidFeature && (
        <View style={styles.proBadge}>
          <ProBadge />
        </View>
      )}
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
  // The hidden label keeps the button's width while it is busy.
  hidden: { opacity: 0 },
  proBadge: { position: 'absolute', top: -6, right: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default ActionButton;
