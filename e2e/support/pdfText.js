import { execFileSync } from 'node:child_process';

const MAX_TEXT_BYTES = 64 * 1024 * 1024;

/** Returns the text in its printed layout. A form feed ends each page. */
export function extractPdfText(path) {
  return execFileSync('pdftotext', ['-layout', '-enc', 'UTF-8', path, '-'], {
    encoding: 'utf8',
    maxBuffer: MAX_TEXT_BYTES,
  });
}

/** For comparisons that must not depend on where a line wraps. */
export function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}
