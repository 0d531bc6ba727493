import { escapeHtml } from './escapeHtml';

export const PAGE_HEADING_HEIGHT = 58;
const SECTION_HEADING_HEIGHT = 48;

export const HEADING_CSS = `
h1, h2 { font-family: Georgia, 'Liberation Serif', serif; }
.pageHeading { height: ${PAGE_HEADING_HEIGHT}px; border-bottom: 2px solid #000; }
.pageHeading h2 { font-size: 22px; line-height: 30px; }
.pageHeading p { color: #444; font-size: 11px; }
.stamp { float: right; margin-top: 6px; padding: 6px 12px; border: 2px solid #000; font-size: 15px; line-height: 20px; font-weight: bold; }
.sectionHeading { height: ${SECTION_HEADING_HEIGHT}px; padding-top: 24px; font-size: 17px; line-height: 22px; }
`;

/** title and subtitle must each fit one line. stamp is optional. */
export function renderPageHeading({ title, subtitle, stamp }) {
  return `<header class="pageHeading">
${stamp ? `<div class="stamp">${escapeHtml(stamp)}</div>` : ''}
<h2>${escapeHtml(title)}</h2>
<p>${escapeHtml(subtitle)}</p>
</header>`;
}

export function buildSectionHeadingBlock(title) {
  return {
    html: `<h2 class="sectionHeading">${escapeHtml(title)}</h2>`,
    height: SECTION_HEADING_HEIGHT,
  };
}
