import { DISPUTE_GUIDANCE } from '../../domain/disputeGuidance';
import { FLAG_TYPE_LABELS } from '../../domain/labels';
import { buildTextBlock, joinBlocks, paginateBlocks } from '../layout/blocks';
import { escapeHtml } from '../layout/escapeHtml';
import { PAGE_HEADING_HEIGHT, renderPageHeading } from '../layout/headings';
import { CHECKLIST_PHASES } from './checklistContent';

const TITLE_HEIGHT = 34;
const ITEM_HEIGHT = 22;

export const TICK_LIST_CSS = `
.tickTitle { height: ${TITLE_HEIGHT}px; padding-top: 13px; font-size: 14px; line-height: 20px; }
ul { padding: 0; list-style: none; }
li { position: relative; padding-left: 22px; line-height: ${ITEM_HEIGHT}px; white-space: nowrap; }
li::before { content: ''; position: absolute; top: 4px; left: 0; width: 11px; height: 11px; border: 1px solid #000; }
`;

function buildTickListBlock({ title, explanation, items }) {
  const itemsHtml = items.map(item => `<li>${escapeHtml(item)}</li>`).join('');
  return joinBlocks([
    { html: `<h3 class="tickTitle">${title}</h3>`, height: TITLE_HEIGHT },
    buildTextBlock(explanation, 'entryDetail'),
    { html: `<ul>${itemsHtml}</ul>`, height: items.length * ITEM_HEIGHT },
  ]);
}

function buildTickListPages(heading, tickLists, contentHeight) {
  return paginateBlocks(
    tickLists.map(buildTickListBlock),
    contentHeight - PAGE_HEADING_HEIGHT,
  ).map(pageHtml => renderPageHeading(heading) + pageHtml);
}

export function buildPhasePages(contentHeight) {
  const heading = {
    title: 'Steps to prepare',
    subtitle: 'Tick each step as you finish it, and skip any that do not apply',
  };
  const tickLists = CHECKLIST_PHASES.map(({ title, steps }, index) => ({
    title: `Phase ${index + 1}: ${title}`,
    items: steps,
  }));
  return buildTickListPages(heading, tickLists, contentHeight);
}

export function buildDisputeTypePages(contentHeight) {
  const heading = {
    title: 'People often bring',
    subtitle: 'Papers for each type of dispute. Your board may ask for others.',
  };
  const tickLists = Object.entries(FLAG_TYPE_LABELS).map(([type, label]) => ({
    title: label,
    explanation: DISPUTE_GUIDANCE[type].explanation,
    items: DISPUTE_GUIDANCE[type].evidenceItems,
  }));
  return buildTickListPages(heading, tickLists, contentHeight);
}
