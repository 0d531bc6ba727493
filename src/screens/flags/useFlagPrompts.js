import { addSuggestedFlags } from '../../actions/flags';
import { FLAG_TYPE_APPEARANCE } from '../../constants/appearance';
import {
  countFlagsLeavingNotice,
  listAssetsWithoutFlag,
} from '../../database/flags';
import { SUGGESTED_FLAGS } from '../../domain/flagSuggestions';
import { FLAG_TYPE_LABELS } from '../../domain/labels';
import { formatCount } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useFeedback } from '../../hooks/useFeedback';

const OFFER_MESSAGES = {
  ghost_asset:
    "Use it when an asset is gone but still on the assessor's list. You can edit the description later.",
  real_vs_personal:
    'Use it when an asset is listed as the wrong kind of property. You can edit the description later.',
};

/** The questions about flags that a change to assets raises. */
export function useFlagPrompts() {
  const context = useActionContext();
  const { database } = context.services;
  const { showDialog, showToast } = useFeedback();
  const runAction = useActionRunner();

  const promptForStatusFlag = async (assetIds, status) => {
    const type = SUGGESTED_FLAGS[status]?.type;
    const flagCount = type
      ? listAssetsWithoutFlag(database, assetIds, type).length
      : 0;
    if (flagCount === 0) {
      return;
    }
    const flagName = `${FLAG_TYPE_LABELS[type].toLowerCase()} flag`;
    const choice = await showDialog({
      ...FLAG_TYPE_APPEARANCE[type],
      title:
        flagCount === 1
          ? `Add a ${flagName}?`
          : `Add ${formatCount(flagCount, flagName)}?`,
      message: OFFER_MESSAGES[type],
      choices: [
        { value: 'add', label: flagCount === 1 ? 'Add flag' : 'Add flags' },
      ],
      cancelLabel: 'Not now',
    });
    if (choice) {
      addSuggestedFlags(context, assetIds, status);
      showToast(`${formatCount(flagCount, 'flag')} added`);
    }
  };

  /**
   * Offers the flag that goes with status to those of assetIds that lack it.
   * It never rejects, because the assets are already saved.
   */
  const offerStatusFlag = (assetIds, status) =>
    runAction(() => promptForStatusFlag(assetIds, status));

  /** Resolves to whether assetIds may be linked to noticeId, asking when flags would leave a notice. */
  const confirmFlagMove = async (assetIds, noticeId) => {
    const flagCount = countFlagsLeavingNotice(database, assetIds, noticeId);
    if (flagCount === 0) {
      return true;
    }
    const choice = await showDialog({
      icon: 'flag-outline',
      tone: 'warning',
      title: `Move ${formatCount(flagCount, 'flag')} too?`,
      message:
        'Flags follow their asset, so they leave the current notice and its evidence PDF.',
      choices: [{ value: 'move', label: 'Move' }],
    });
    return choice === 'move';
  };

  return { offerStatusFlag, confirmFlagMove };
}
