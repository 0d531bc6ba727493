import { formatLongDate } from '../../domain/calendarDate';
import { isPropertyTaxed } from '../../domain/stateReferences';
import { splitParagraphs } from '../../domain/text';
import { buildTextBlock, EMPTY_BLOCK, joinBlocks } from '../layout/blocks';
import { escapeHtml } from '../layout/escapeHtml';
import { buildSectionHeadingBlock } from '../layout/headings';

const CALLOUT_TITLE_AND_PADDING_HEIGHT = 56;
const TOPIC_TITLE_HEIGHT = 26;
const PARAGRAPH_GAP_HEIGHT = 5;

export const COVER_CSS = `
.callout { padding-top: 16px; }
.callout div { padding: 8px 12px; border: 2px solid #000; }
.callout h3 { font-size: 13px; line-height: 20px; }
.topicTitle { height: ${TOPIC_TITLE_HEIGHT}px; padding-top: 10px; font-size: 13px; }
.stateText { padding-top: ${PARAGRAPH_GAP_HEIGHT}px; }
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

function buildTopicBlock(title, text) {
  const paragraphs = splitParagraphs(text).map(paragraph => {
    const { html, height } = buildTextBlock(paragraph, 'stateText');
    return { html, height: height + PARAGRAPH_GAP_HEIGHT };
  });
  return joinBlocks([
    {
      html: `<h3 class="topicTitle">${title}</h3>`,
      height: TOPIC_TITLE_HEIGHT,
    },
    ...paragraphs,
  ]);
}

export function buildStateBlocks({ name, windowText, boardText, revised }) {
  return [
    joinBlocks([
      buildSectionHeadingBlock(`${name} appeal basics`),
      buildTextBlock(
        `Revised ${formatLongDate(revised)}. Verify locally, and use the deadline on your notice.`,
        'entryDetail',
      ),
      buildTopicBlock('Typical window', windowText),
    ]),
    buildTopicBlock('Appeals board', boardText),
  ];
}
