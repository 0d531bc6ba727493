import { formatAccount } from '../../domain/noticeLabels';
import { joinDetails } from '../../domain/text';
import { buildTextBlock } from './blocks';
import { ENTRY_CSS } from './entryBlock';
import { HEADING_CSS } from './headings';
import { NOTICE_HEADER_CSS } from './noticeHeader';
import { TABLE_CSS } from './table';
import { TEXT_STYLES } from './textStyles';

export const PDF_DISCLAIMER =
  'A preparation record of figures entered by the owner. Not a valuation, a filing, or legal or tax advice.';

// US Letter is 765 x 990 px in older WebKit and 816 x 1056 px in newer WebKit
// and Chromium. This page fits both.
const PAGE_WIDTH = 680;
const PAGE_HEIGHT = 975;
const PAGE_PADDING_TOP = 48;
const FOOTER_DISCLAIMER_AND_PADDING_HEIGHT = 32;

// The native converters load the HTML with JavaScript and network access enabled.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

const PAGE_CSS = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: #000; font: 12px/16px Helvetica, Arial, 'Liberation Sans', sans-serif; font-variant-ligatures: no-common-ligatures; }
p { white-space: pre-wrap; word-wrap: break-word; tab-size: 3; }
.longWord { word-break: break-all; line-break: anywhere; }
.page { position: relative; width: ${PAGE_WIDTH}px; height: ${PAGE_HEIGHT}px; margin: 0 auto; padding-top: ${PAGE_PADDING_TOP}px; }
.page + .page { page-break-before: always; }
footer { position: absolute; bottom: 8px; width: 100%; padding-top: 5px; border-top: 1px solid #000; color: #333; }
.pageNumber { float: right; color: #000; font-weight: bold; }
`;

const TEXT_CSS = Object.entries(TEXT_STYLES)
  .map(
    ([className, { fontSize, lineHeight }]) =>
      `.${className} { font-size: ${fontSize}px; line-height: ${lineHeight}px; }`,
  )
  .join('\n');

const SHARED_CSS =
  PAGE_CSS + TEXT_CSS + TABLE_CSS + HEADING_CSS + NOTICE_HEADER_CSS + ENTRY_CSS;

function buildFooterOwnerBlock(notice, settings) {
  return buildTextBlock(
    joinDetails(
      settings.businessName,
      formatAccount(notice),
      `Tax year ${notice.taxYear}`,
    ),
    'footerText',
  );
}

/** The height above the footer, which grows with the business name and account number. */
export function getContentHeight(notice, settings) {
  return (
    PAGE_HEIGHT -
    PAGE_PADDING_TOP -
    FOOTER_DISCLAIMER_AND_PADDING_HEIGHT -
    buildFooterOwnerBlock(notice, settings).height
  );
}

/**
 * pages is [{ html, label }], where the optional label precedes the page
 * number. Each page carries its own footer because iOS repeats none.
 */
export function buildDocument({ title, css, pages, notice, settings }) {
  const ownerHtml = buildFooterOwnerBlock(notice, settings).html;
  const sections = pages.map((page, index) => {
    const pageNumber = `Page ${index + 1} of ${pages.length}`;
    return `<section class="page">
<div class="content">${page.html}</div>
<footer>
${ownerHtml}
<p class="footerText pageNumber">${joinDetails(page.label, pageNumber)}</p>
<p class="footerText">${PDF_DISCLAIMER}</p>
</footer>
</section>`;
  });
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${title}, tax year ${notice.taxYear}</title>
<style>${SHARED_CSS}${css}</style>
</head>
<body>${sections.join('')}</body>
</html>`;
  return { html, pageCount: pages.length };
}
