const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

/** Escapes text for element content or a double-quoted attribute. */
export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, character => ENTITIES[character]);
}
