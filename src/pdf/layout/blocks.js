import { escapeHtml } from './escapeHtml';
import {
  estimateLineCount,
  isLongerThanLine,
  splitTokens,
} from './lineEstimate';
import { TEXT_STYLES } from './textStyles';

// A block is { html, height }, where height is an upper bound in px. A block
// that may span pages also has split(availableHeight), which returns
// [head, tail], or null when too little of it fits.

export const EMPTY_BLOCK = { html: '', height: 0 };

/**
 * A word longer than a line may break anywhere, as estimateLines assumes.
 * Breaking only at its hyphens or slashes could take more lines than estimated.
 */
export function renderParagraph(text, styleName) {
  const { charactersPerLine } = TEXT_STYLES[styleName];
  const renderToken = token =>
    isLongerThanLine(token, charactersPerLine)
      ? `<span class="longWord">${escapeHtml(token)}</span>`
      : escapeHtml(token);
  const textHtml = isLongerThanLine(text, charactersPerLine)
    ? splitTokens(text).map(renderToken).join('')
    : escapeHtml(text);
  return `<p class="${styleName}">${textHtml}</p>`;
}

/** Escapes text. Returns EMPTY_BLOCK when text is empty, null or undefined. */
export function buildTextBlock(text, styleName) {
  if (!text) {
    return EMPTY_BLOCK;
  }
  const { lineHeight, charactersPerLine } = TEXT_STYLES[styleName];
  return {
    html: renderParagraph(text, styleName),
    height: estimateLineCount(text, charactersPerLine) * lineHeight,
  };
}

/** Stacks blocks into one block, which stays on one page. */
export function joinBlocks(blocks) {
  return {
    html: blocks.map(block => block.html).join(''),
    height: blocks.reduce((height, block) => height + block.height, 0),
  };
}

/** Fills pages of pageHeight px in order. Returns the HTML of each page. */
export function paginateBlocks(blocks, pageHeight) {
  const pages = [''];
  let availableHeight = pageHeight;

  function appendBlock(block) {
    pages[pages.length - 1] += block.html;
    availableHeight -= block.height;
  }

  function startPage() {
    pages.push('');
    availableHeight = pageHeight;
  }

  for (let block of blocks) {
    while (block.height > availableHeight) {
      const [head, tail] = block.split?.(availableHeight) ?? [];
      if (head) {
        appendBlock(head);
        block = tail;
      } else if (availableHeight === pageHeight) {
        // A block taller than an empty page overflows instead of being dropped.
        break;
      }
      startPage();
    }
    appendBlock(block);
  }
  return pages;
}
