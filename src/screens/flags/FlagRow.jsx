import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import TouchTarget from '../../components/TouchTarget';
import { FLAG_TYPE_APPEARANCE } from '../../constants/appearance';
import { ROUTES } from '../../constants/routes';
import { FLAG_TYPE_LABELS } from '../../domain/labels';
import { formatCents } from '../../domain/money';

const FlagRow = ({ flag, showsAssetName = true }) => {
  const navigation = useNavigation();

  return (
    <TouchTarget
      accessibilityHint="Edits the flag"
      onPress={() => navigation.navigate(ROUTES.flagSheet, { flagId: flag.id })}
      style={styles.row}
    >
      <IconTile {...FLAG_TYPE_APPEARANCE[flag.type]} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{FLAG_TYPE_LABELS[flag.type]}</AppText>
        {showsAssetName && flag.assetName && (
          <AppText
            variant="captionStrong"
            color="textSecondary"
            numberOfLines={2}
          >
            {flag.assetName}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" numberOfLines={4}>
          {flag.description}
        </AppText>
        {flag.userFigureCents !== null && (
          <AppText variant="captionStrong">
            Your figure: {formatCents(flag.userFigureCents)}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" />
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 1 },
});

export default FlagRow;
