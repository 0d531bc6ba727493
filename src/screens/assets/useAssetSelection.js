import { useCallback, useState } from 'react';
import { toggleSetMember } from '../../utils/toggleSetMember';

/** selectedIds is a Set in selection mode, and null outside it. */
export function useAssetSelection(startsSelecting) {
  const [selectedIds, setSelectedIds] = useState(
    startsSelecting ? new Set() : null,
  );

  const toggleAsset = useCallback(
    assetId => setSelectedIds(ids => toggleSetMember(ids, assetId)),
    [],
  );

  const stopSelecting = useCallback(() => setSelectedIds(null), []);

  return {
    selectedIds,
    isSelecting: selectedIds !== null,
    selectAssets: assetIds => setSelectedIds(new Set(assetIds)),
    toggleAsset,
    stopSelecting,
  };
}
