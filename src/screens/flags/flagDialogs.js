import { FLAG_TYPE_APPEARANCE } from '../../constants/appearance';
import { FLAG_TYPE_LABELS } from '../../domain/labels';
import { formatCount } from '../../domain/text';

const OFFER_MESSAGES = {
  ghost_asset:
    "Use it when an asset is gone but still on the assessor's list. You can edit the description later.",
  real_vs_personal:
    'Use it when an asset is listed as the wrong kind of property. You can edit the description later.',
};

export function buildFlagOfferDialog(type, flagCount) {
  const flagName = `${FLAG_TYPE_LABELS[type].toLowerCase()} flag`;
  const isSingle = flagCount === 1;
  return {
    ...FLAG_TYPE_APPEARANCE[type],
    title: isSingle
      ? `Add a ${flagName}?`
      : `Add ${formatCount(flagCount, flagName)}?`,
    message: OFFER_MESSAGES[type],
    choices: [{ value: 'add', label: isSingle ? 'Add flag' : 'Add flags' }],
    cancelLabel: 'Not now',
  };
}

export function buildGhostFlagDialog(flags) {
  const isSingle = flags.length === 1;
  const noun = isSingle ? 'flag' : 'flags';
  return {
    ...FLAG_TYPE_APPEARANCE.ghost_asset,
    title: isSingle
      ? 'Delete its ghost asset flag?'
      : `Delete ${formatCount(flags.length, 'ghost asset flag')}?`,
    subtitle: isSingle && flags[0].assetName,
    message: isSingle
      ? 'This asset is here, but a flag still says that it is gone.'
      : 'These flags still say that their assets are gone.',
    choices: [{ value: 'delete', label: `Delete ${noun}`, variant: 'danger' }],
    cancelLabel: `Keep ${noun}`,
  };
}

export function buildFlagMoveDialog(flagCount) {
  return {
    icon: 'flag-outline',
    tone: 'warning',
    title: `Move ${formatCount(flagCount, 'flag')} too?`,
    message:
      'Flags follow their asset, so they leave the current notice and its evidence PDF.',
    choices: [{ value: 'move', label: 'Move' }],
  };
}
