import {
  deleteAssets,
  linkAssets,
  setAssetStatuses,
} from '../../actions/assets';
import { countAssets } from '../../database/assetTotals';
import { countFlags } from '../../database/flags';
import { listPhotos } from '../../database/photos';
import { ASSET_STATUS_LABELS } from '../../domain/labels';
import { formatCount } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import { useFeedback } from '../../hooks/useFeedback';
import { useFlagPrompts } from '../flags/useFlagPrompts';
import { useDisposalDateGuard } from './useDisposalDateGuard';

function describeDeletion(database, assetIds) {
  const flagCount = countFlags(database, { assetIds });
  const photoCount = listPhotos(database, assetIds).length;
  const dependents = [
    flagCount > 0 && formatCount(flagCount, 'flag'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  return dependents.length > 0
    ? `This also deletes ${dependents.join(' and ')}, and cannot be undone.`
    : 'No flags or photos are affected. This cannot be undone.';
}

/** The changes to one or many assets, each with its questions and its toast. */
export function useAssetActions(assetIds, { onChanged, onDeleted }) {
  const context = useActionContext();
  const { database } = context.services;
  const runAction = useActionRunner();
  const { showToast } = useFeedback();
  const confirmAndDelete = useDeleteConfirmation();
  const { reviewStatusFlags, confirmFlagMove } = useFlagPrompts();
  const confirmStatusChange = useDisposalDateGuard();
  const subject =
    assetIds.length === 1 ? 'Asset' : formatCount(assetIds.length, 'asset');

  const changeStatus = status =>
    runAction(async () => {
      if (await confirmStatusChange(assetIds, status)) {
        setAssetStatuses(context, assetIds, status);
        showToast(`Marked as ${ASSET_STATUS_LABELS[status].toLowerCase()}`);
        onChanged?.();
        await reviewStatusFlags(assetIds, status);
      }
    });

  const changeNotice = noticeId =>
    runAction(async () => {
      if (await confirmFlagMove(assetIds, noticeId)) {
        linkAssets(context, assetIds, noticeId);
        showToast(`${subject} ${noticeId ? 'linked' : 'unlinked'}`);
        onChanged?.();
      }
    });

  const confirmDeletion = () => {
    const canDispose =
      countAssets(database, { assetIds, excludedStatus: 'disposed_ghost' }) > 0;
    return confirmAndDelete({
      title:
        assetIds.length === 1 ? 'Delete this asset?' : `Delete ${subject}?`,
      message: describeDeletion(database, assetIds),
      successMessage: `${subject} deleted`,
      alternative: canDispose && {
        label: 'Mark as disposed instead',
        onChoose: () => changeStatus('disposed_ghost'),
      },
      onDelete: () => {
        deleteAssets(context, assetIds);
        onDeleted();
      },
    });
  };

  const requestDeletion = () => runAction(confirmDeletion);

  return { changeStatus, changeNotice, requestDeletion };
}
