import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN_STYLE } from '../../constants/layout';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppText from '../AppText';
import BinderIllustration from '../BinderIllustration';

/** The content of a GradientScreen. */
const IllustratedMessage = ({ icon, title, message }) => {
  const isNarrow = useIsNarrowWindow();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <View style={styles.illustration}>
        <BinderIllustration isInverse icon={icon} size={isNarrow ? 150 : 250} />
      </View>
      <AppText
        role="heading"
        variant={isNarrow ? 'screenTitle' : 'display'}
        color="onPrimary"
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
      <AppText variant="lead" color="onPrimaryMuted">
        {message}
      </AppText>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    ...COLUMN_STYLE,
    flexGrow: 1,
    gap: 12,
    padding: 24,
    paddingTop: 12,
  },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

export default IllustratedMessage;
