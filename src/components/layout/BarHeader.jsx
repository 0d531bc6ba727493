import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import AppText from '../AppText';
import BackButton from './BackButton';
import GradientHeader from './GradientHeader';

/** The header with a centered title, for details and forms. */
const BarHeader = ({
  title,
  subtitle,
  action,
  isModal = false,
  isOverlapped = false,
}) => (
  <GradientHeader isOverlapped={isOverlapped}>
    <View style={styles.row}>
      <BackButton isModal={isModal} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="heading"
          color="onPrimary"
          style={styles.centered}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText
            variant="caption"
            color="onPrimaryMuted"
            numberOfLines={1}
            style={styles.centered}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  </GradientHeader>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  centered: { textAlign: 'center' },
  action: { minWidth: MIN_TARGET_SIZE },
});

export default BarHeader;
