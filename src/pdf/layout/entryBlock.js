import { buildTextBlock, joinBlocks, renderParagraph } from './blocks';
import { escapeHtml } from './escapeHtml';
import { estimateLines } from './lineEstimate';
import { TEXT_STYLES } from './textStyles';

const TITLE_AND_PADDING_HEIGHT = 41;
const MIN_SPLIT_LINE_COUNT = 3;
const { lineHeight, charactersPerLine } = TEXT_STYLES.entryText;

export const ENTRY_CSS = `
.entry { position: relative; padding: 10px 0; border-bottom: 1px solid #bbb; }
.entry.numbered { padding-left: 36px; }
.entry h3, .entryNumber { font-size: 14px; line-height: 20px; font-weight: bold; }
.entryNumber { position: absolute; top: 10px; left: 0; }
.entryAside { float: right; line-height: 20px; font-weight: bold; }
.entryDetail { color: #444; }
`;

function buildEntryPart({ number, title, aside, detail }, lines) {
  const numberHtml = number ? `<div class="entryNumber">${number}.</div>` : '';
  const asideHtml = aside
    ? `<div class="entryAside">${escapeHtml(aside)}</div>`
    : '';
  const content = joinBlocks([
    {
      html: `${numberHtml}${asideHtml}<h3>${escapeHtml(title)}</h3>`,
      height: TITLE_AND_PADDING_HEIGHT,
    },
    buildTextBlock(detail, 'entryDetail'),
    {
      html: renderParagraph(lines.join(''), 'entryText'),
      height: lines.length * lineHeight,
    },
  ]);
  return {
    html: `<div class="entry${number ? ' numbered' : ''}">${content.html}</div>`,
    height: content.height,
  };
}

function buildSplittableEntry(heading, continuedHeading, lines) {
  return {
    ...buildEntryPart(heading, lines),
    split(availableHeight) {
      const textHeight = availableHeight - buildEntryPart(heading, []).height;
      const headLineCount = Math.min(
        Math.floor(textHeight / lineHeight),
        lines.length - MIN_SPLIT_LINE_COUNT,
      );
      if (headLineCount < MIN_SPLIT_LINE_COUNT) {
        return null;
      }
      const tailLines = lines.slice(headLineCount);
      return [
        buildEntryPart(heading, lines.slice(0, headLineCount)),
        buildSplittableEntry(continuedHeading, continuedHeading, tailLines),
      ];
    },
  };
}

/**
 * A titled passage whose text may continue on later pages. title and aside
 * must fit one line together. number, aside, detail and text are optional.
 */
export function buildEntryBlock({ number, title, aside, detail, text }) {
  return buildSplittableEntry(
    { number, title, aside, detail },
    { number, title: `${title} (continued)` },
    estimateLines(text ?? '', charactersPerLine),
  );
}
