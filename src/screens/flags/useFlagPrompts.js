import { addSuggestedFlags, deleteFlags } from '../../actions/flags';
import {
  countFlagsLeavingNotice,
  listAssetsWithoutFlag,
  listFlags,
} from '../../database/flags';
import { SUGGESTED_FLAGS } from '../../domain/flagSuggestions';
import { formatCount } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useFeedback } from '../../hooks/useFeedback';
import {
  buildFlagMoveDialog,
  buildFlagOfferDialog,
  buildGhostFlagDialog,
} from './flagDialogs';

/** The questions about flags that a change to assets raises. */
export function useFlagPrompts() {
  const context = useActionContext();
  const { database } = context.services;
  const { showDialog, showToast } = useFeedback();
  const runAction = useActionRunner();

  const offerStatusFlag = async (assetIds, status) => {
    const type = SUGGESTED_FLAGS[status]?.type;
    const flagCount = type
      ? listAssetsWithoutFlag(database, assetIds, type).length
      : 0;
    if (
      flagCount > 0 &&
      (await showDialog(buildFlagOfferDialog(type, flagCount)))
    ) {
      addSuggestedFlags(context, assetIds, status);
      showToast(`${formatCount(flagCount, 'flag')} added`);
    }
  };

  /** A ghost flag on an asset that is present would contradict the PDF's asset list. */
  const offerGhostFlagDeletion = async assetIds => {
    const flags = listFlags(database, { assetIds, type: 'ghost_asset' });
    if (flags.length > 0 && (await showDialog(buildGhostFlagDialog(flags)))) {
      deleteFlags(
        context,
        flags.map(flag => flag.id),
      );
      showToast(`${formatCount(flags.length, 'flag')} deleted`);
    }
  };

  /** Offers to make the flags match status. It never rejects, because the assets are already saved. */
  const reviewStatusFlags = (assetIds, status) =>
    runAction(async () => {
      if (status !== 'disposed_ghost') {
        await offerGhostFlagDeletion(assetIds);
      }
      await offerStatusFlag(assetIds, status);
    });

  /** Resolves to whether assetIds may be linked to noticeId, asking when flags would leave a notice. */
  const confirmFlagMove = async (assetIds, noticeId) => {
    const flagCount = countFlagsLeavingNotice(database, assetIds, noticeId);
    if (flagCount === 0) {
      return true;
    }
    return (await showDialog(buildFlagMoveDialog(flagCount))) === 'move';
  };

  return { reviewStatusFlags, confirmFlagMove };
}
