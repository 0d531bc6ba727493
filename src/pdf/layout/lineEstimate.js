// In Helvetica, Arial and Roboto the excluded characters are at most 0.58 em
// wide, or 0.62 em in bold. Every other UTF-16 code unit counts twice.
const WIDE_CHARACTER_PATTERN = /[^a-ln-vx-z0-9 .,:;'"!?()/#$·-]/g;
// Emoji in this range are one code unit and about 1.3 em, so they count three times.
const SYMBOL_PATTERN = /[\u2190-\u2bff]/g;
const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;
const TOKEN_PATTERN = /[^ \t\n\r\u2028\u2029]+|\r\n|\s/g;

function getWeightedLength(text) {
  return (
    text.length +
    (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0) +
    (text.match(SYMBOL_PATTERN)?.length ?? 0)
  );
}

/** Returns the words and the single whitespace characters of text, in order. */
export function splitTokens(text) {
  return text.match(TOKEN_PATTERN) ?? [];
}

export function isLongerThanLine(text, charactersPerLine) {
  return getWeightedLength(text) > charactersPerLine;
}

/**
 * Splits text into at least as many lines as the renderer will need. The lines
 * concatenate to text, so a page break can go between any two of them.
 */
export function estimateLines(text, charactersPerLine) {
  const lines = [''];
  let lineLength = 0;

  function startLine() {
    lines.push('');
    lineLength = 0;
  }

  function appendToken(token) {
    const tokenLength = getWeightedLength(token);
    if (lineLength > 0 && lineLength + tokenLength > charactersPerLine) {
      startLine();
    }
    if (tokenLength > charactersPerLine) {
      Array.from(token).forEach(appendToken);
    } else {
      lines[lines.length - 1] += token;
      lineLength += tokenLength;
    }
  }

  for (const token of splitTokens(text)) {
    if (LINE_BREAK_PATTERN.test(token)) {
      lines[lines.length - 1] += token;
      startLine();
    } else {
      appendToken(token);
    }
  }
  return lines.filter(Boolean);
}

/** Equals estimateLines().length, without tokenizing text that fits one line. */
export function estimateLineCount(text, charactersPerLine) {
  const isSingleLine =
    text !== '' &&
    !isLongerThanLine(text, charactersPerLine) &&
    !LINE_BREAK_PATTERN.test(text);
  return isSingleLine ? 1 : estimateLines(text, charactersPerLine).length;
}
