import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import IconTile from './IconTile';

/** The layout of a row: an icon tile or leading node, the text, then children. */
const RowContent = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleLineCount,
  children,
}) => (
  <View style={styles.row}>
    {icon ? <IconTile icon={icon} tone={tone} /> : leading}
    <View style={styles.text}>
      <AppText
        variant="bodyMedium"
        color={tone === 'danger' ? 'dangerText' : 'text'}
      >
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={subtitleLineCount}
        >
          {subtitle}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});

export default RowContent;
