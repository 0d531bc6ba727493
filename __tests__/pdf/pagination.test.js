import fc from 'fast-check';
import { buildEvidenceHtml } from '../../src/pdf/evidenceHtml';
import { paginateBlocks } from '../../src/pdf/layout/blocks';
import {
  estimateLineCount,
  estimateLines,
} from '../../src/pdf/layout/lineEstimate';
import { getParagraphTexts } from './htmlText';
import { buildAsset, buildFlag, buildPdfInput } from './pdfInputs';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

function buildTextArbitrary(minLength, maxLength) {
  const unit = fc.constantFrom('a', 'i', 'W', '冰', '🔧', '-', ' ', '\n');
  return fc.string({ unit, minLength, maxLength, size: 'max' });
}

describe('estimateLines', () => {
  test.each([
    ['wraps between words', 'lathe drills', ['lathe ', 'drills']],
    ['counts a capital twice', 'ABCDEFG', ['ABCDE', 'FG']],
    [
      'counts a Chinese character twice',
      '商用冰箱已报废',
      ['商用冰箱已', '报废'],
    ],
    ['keeps blank lines', 'a\n\nb', ['a\n', '\n', 'b']],
    ['treats CRLF as one break', 'a\r\nb', ['a\r\n', 'b']],
    [
      'starts a long word on a new line',
      'no 123456789012',
      ['no ', '1234567890', '12'],
    ],
    ['keeps a surrogate pair on one line', '🔧🔧🔧', ['🔧🔧', '🔧']],
  ])('%s', (_, text, expectedLines) => {
    expect(estimateLines(text, 10)).toEqual(expectedLines);
  });

  test('agrees with estimateLineCount', () => {
    fc.assert(
      fc.property(buildTextArbitrary(0, 12), text => {
        expect(estimateLines(text, 10)).toHaveLength(
          estimateLineCount(text, 10),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('paginateBlocks', () => {
  test('starts a page when the next block does not fit', () => {
    const blocks = [
      { html: 'a', height: 60 },
      { html: 'b', height: 40 },
      { html: 'c', height: 1 },
    ];

    expect(paginateBlocks(blocks, 100)).toEqual(['ab', 'c']);
  });

  test('gives a block taller than a page its own page', () => {
    const blocks = [
      { html: 'a', height: 10 },
      { html: 'b', height: 150 },
      { html: 'c', height: 10 },
    ];

    expect(paginateBlocks(blocks, 100)).toEqual(['a', 'b', 'c']);
  });
});

describe('the evidence PDF', () => {
  test('keeps each asset row exactly once, in order', () => {
    const namesArbitrary = fc.array(buildTextArbitrary(1, 80), {
      maxLength: 120,
      size: 'max',
    });

    fc.assert(
      fc.property(namesArbitrary, names => {
        const assets = names.map((name, index) => buildAsset(index, { name }));
        const pdf = buildEvidenceHtml(buildPdfInput({ assets }));

        expect(getParagraphTexts(pdf, 'assetName')).toEqual(names);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps every character of descriptions that span pages', () => {
    fc.assert(
      fc.property(fc.array(buildTextArbitrary(0, 2000)), descriptions => {
        const flags = descriptions.map(description =>
          buildFlag({ description }),
        );
        const pdf = buildEvidenceHtml(buildPdfInput({ flags }));

        expect(getParagraphTexts(pdf, 'entryText').join('')).toBe(
          descriptions.join(''),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
