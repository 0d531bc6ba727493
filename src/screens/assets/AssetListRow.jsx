import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import SelectionMark from '../../components/SelectionMark';
import AssetSummary from './AssetSummary';

/** Takes the asset's columns as separate props, so that memo skips a row whose values are unchanged. */
const AssetListRow = ({
  noticeName,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
  ...asset
}) => (
  <Card
    role={isSelecting ? 'checkbox' : 'button'}
    aria-checked={isSelecting ? isSelected : undefined}
    onPress={() => (isSelecting ? onToggle(asset.id) : onOpen(asset.id))}
    onLongPress={() => onToggle(asset.id)}
    style={styles.card}
  >
    <AssetSummary
      asset={asset}
      noticeName={noticeName}
      leading={
        isSelecting && (
          <View style={styles.mark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )
      }
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  mark: { padding: 10, alignSelf: 'flex-start' },
});

export default memo(AssetListRow);
