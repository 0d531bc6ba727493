import { FLAG_TYPE_LABELS } from '../../domain/labels';
import { formatCentsWithDecimals } from '../../domain/money';
import { buildEntryBlock } from '../layout/entryBlock';
import { paginateBlocks } from '../layout/blocks';

function buildFlagBlock(flag, number, citation) {
  return buildEntryBlock({
    number,
    title: FLAG_TYPE_LABELS[flag.type],
    aside: Number.isInteger(flag.userFigureCents)
      ? `Owner's figure: ${formatCentsWithDecimals(flag.userFigureCents)}`
      : null,
    detail: citation,
    text: flag.description,
  });
}

export function buildDisputeExhibit(flags, citationsByAssetId, pageHeight) {
  if (flags.length === 0) {
    return null;
  }
  const blocks = flags.map((flag, index) =>
    buildFlagBlock(flag, index + 1, citationsByAssetId.get(flag.assetId)),
  );
  return {
    title: 'Dispute points',
    subtitle: 'The points that the owner raises about this notice',
    itemCount: flags.length,
    pages: paginateBlocks(blocks, pageHeight),
  };
}
