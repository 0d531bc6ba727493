import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import BackButton from '../../components/layout/BackButton';
import GradientHeader from '../../components/layout/GradientHeader';

const PaywallHeader = ({ subtitle }) => (
  <GradientHeader isOverlapped>
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="screenTitle"
          color="onPrimary"
          maxFontSizeMultiplier={1.4}
        >
          AppealBinder Pro
        </AppText>
        <AppText color="onPrimaryMuted">{subtitle}</AppText>
      </View>
      <BackButton isModal />
    </View>
  </GradientHeader>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  text: { flex: 1, gap: 2, paddingLeft: 4, paddingTop: 6 },
});

export default PaywallHeader;
