import ActionButton from '../../components/ActionButton';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import { useOpenNewAssetForm } from '../assets/useOpenNewAssetForm';
import InventorySummary from './InventorySummary';

/** Explains why the inventory list has no rows. */
const InventoryPlaceholder = ({
  progress,
  filters: { noticeId, isVerified },
  onShowRemaining,
}) => {
  const openNewAssetForm = useOpenNewAssetForm();

  if (progress.assetCount === 0) {
    return (
      <EmptyPlaceholder
        icon="clipboard-check-outline"
        title="No assets to check"
        message="Add this notice's assets first, then walk the floor and mark what is gone."
      >
        <ActionButton
          icon="plus"
          label="Add asset"
          onPress={() => openNewAssetForm({ noticeId })}
        />
      </EmptyPlaceholder>
    );
  }
  if (progress.verifiedCount === progress.assetCount) {
    return <InventorySummary noticeId={noticeId} progress={progress} />;
  }
  return (
    <EmptyPlaceholder
      icon="clipboard-check-outline"
      title={isVerified ? 'Nothing checked here yet' : 'This location is done'}
      message="Your progress is saved, so you can stop at any time."
    >
      <ActionButton label="Show what is left" onPress={onShowRemaining} />
    </EmptyPlaceholder>
  );
};

export default InventoryPlaceholder;
