import { paginateBlocks } from '../layout/blocks';
import { buildEntryBlock } from '../layout/entryBlock';

export function buildNotesExhibit(notice, assets, pageHeight) {
  const entries = [
    { title: 'Assessment notice', text: notice.notes },
    ...assets.map((asset, index) => ({
      title: `Asset ${index + 1}`,
      detail: asset.name,
      text: asset.notes,
    })),
  ].filter(entry => entry.text);
  if (entries.length === 0) {
    return null;
  }
  return {
    title: 'Notes',
    subtitle: "The owner's notes on the notice and its assets",
    itemCount: entries.length,
    pages: paginateBlocks(entries.map(buildEntryBlock), pageHeight),
  };
}
