import { memo } from 'react';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import RowContent from '../../components/RowContent';
import { ASSET_STATUS_LABELS } from '../../domain/labels';
import { formatQuantity, joinDetails } from '../../domain/text';
import AssetTile from '../assets/AssetTile';
import { useInventoryAnswers } from './useInventoryAnswers';

/** Takes the asset's columns as separate props, so that memo skips a row whose values are unchanged. */
const InventoryRow = asset => {
  const { handlePresent, handleDisposed } = useInventoryAnswers(asset);
  const isDisposed = asset.status === 'disposed_ghost';

  const renderAnswer = ({ label, icon, isCurrent, onPress }) => {
    const isChosen = asset.verifiedAt !== null && isCurrent;
    return (
      <ActionButton
        isCompact
        role="radio"
        aria-label={`${label}: ${asset.name}`}
        aria-checked={isChosen}
        variant={isChosen ? 'filled' : 'tinted'}
        icon={icon}
        label={label}
        onPress={onPress}
      />
    );
  };

  return (
    <Card style={styles.card}>
      <RowContent
        leading={<AssetTile asset={asset} />}
        title={asset.name}
        subtitle={joinDetails(
          ASSET_STATUS_LABELS[asset.status],
          asset.acquisitionYear,
          formatQuantity(asset.quantity),
          asset.tag,
        )}
      />
      <ButtonRow>
        {renderAnswer({
          label: 'Still here',
          icon: 'check',
          isCurrent: !isDisposed,
          onPress: handlePresent,
        })}
        {renderAnswer({
          label: 'Gone',
          icon: 'ghost-outline',
          isCurrent: isDisposed,
          onPress: handleDisposed,
        })}
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 14, paddingTop: 4, paddingBottom: 14 },
});

export default memo(InventoryRow);
