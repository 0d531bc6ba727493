const CHARACTERS_BY_ENTITY = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
};

/** Any other ampersand is unescaped user text, and decodes to U+FFFD. */
function decodeEntities(html) {
  return html.replace(
    /&(\w+;)?/g,
    entity => CHARACTERS_BY_ENTITY[entity] ?? '\ufffd',
  );
}

/** The text of each page, with one space between elements. */
export function getPageTexts({ html }) {
  return html
    .split('<section class="page">')
    .slice(1)
    .map(pageHtml =>
      decodeEntities(pageHtml.replace(/(<[^>]*>\n?)+/g, ' ')).trim(),
    );
}

/** The exact text of each paragraph of className. */
export function getParagraphTexts({ html }, className) {
  const pattern = new RegExp(`<p class="${className}">([^<]*)</p>`, 'g');
  const htmlWithoutSpans = html.replace(
    /<span class="longWord">([^<]*)<\/span>/g,
    '$1',
  );
  return [...htmlWithoutSpans.matchAll(pattern)].map(match =>
    decodeEntities(match[1]),
  );
}
