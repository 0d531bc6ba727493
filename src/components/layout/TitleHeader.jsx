import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import BackButton from './BackButton';
import GradientHeader from './GradientHeader';

/** The header with a large title, for tabs and lists. */
const TitleHeader = ({
  title,
  subtitle,
  action,
  hasBackButton = false,
  isOverlapped = false,
  children,
}) => (
  <GradientHeader isOverlapped={isOverlapped}>
    <View style={styles.row}>
      {hasBackButton && <BackButton />}
      <View style={styles.text}>
        <AppText variant="caption" color="onPrimaryMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
        <AppText
          role="heading"
          variant="screenTitle"
          color="onPrimary"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
      </View>
      {action}
    </View>
    {children}
  </GradientHeader>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, gap: 2, paddingLeft: 4 },
});

export default TitleHeader;
