import { formatLongDate } from '../../domain/calendarDate';
import { isPropertyTaxed } from '../../domain/stateReferences';
import { buildTextBlock, EMPTY_BLOCK, joinBlocks } from '../layout/blocks';
import { buildEntryBlock } from '../layout/entryBlock';
import { escapeHtml } from '../layout/escapeHtml';
import { buildSectionHeadingBlock } from '../layout/headings';

const CALLOUT_TITLE_AND_PADDING_HEIGHT = 56;

export const CALLOUT_CSS = `
.callout { padding-top: 16px; }
.callout div { padding: 8px 12px; border: 2px solid #000; }
.callout h3 { font-size: 13px; line-height: 20px; }
`;

export function buildCalloutBlock(title, text) {
  const body = buildTextBlock(text, 'calloutText');
  return {
    html: `<aside class="callout"><div><h3>${escapeHtml(title)}</h3>${body.html}</div></aside>`,
    height: CALLOUT_TITLE_AND_PADDING_HEIGHT + body.height,
  };
}

export function buildTaxabilityBlock(stateReference) {
  return isPropertyTaxed(stateReference)
    ? EMPTY_BLOCK
    : buildCalloutBlock(
        `${stateReference.name} generally does not tax business personal property`,
        stateReference.taxabilityNote,
      );
}

export function buildStateBlocks({ name, windowText, boardText, revised }) {
  return [
    joinBlocks([
      buildSectionHeadingBlock(`${name} appeal basics`),
      buildTextBlock(
        `Revised ${formatLongDate(revised)}. Verify locally, and use the deadline on your notice.`,
        'entryDetail',
      ),
      buildEntryBlock({ title: 'Typical window', text: windowText }),
    ]),
    buildEntryBlock({ title: 'Appeals board', text: boardText }),
  ];
}
