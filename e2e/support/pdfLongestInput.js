import {
  buildFlag,
  buildImageDataUri,
  buildList,
  buildPdfInput,
  buildPhoto,
  buildVariedAsset,
} from '../../__tests__/pdf/pdfInputs';
import { MAX_CENTS } from '../../src/domain/money';

export const WIDE_TEXT_PATTERNS = {
  'wide capitals': 'W',
  Chinese: '商用冰箱',
  digits: '0',
  'words of just over half a line': `${'W'.repeat(28)} `,
  'hyphenated serial numbers': `${'W'.repeat(14)}-`,
  emoji: '✅',
};

/** Every text at its length limit, filled with pattern, and every amount at MAX_CENTS. */
export function buildLongestInput(pattern, stateCode = 'DC') {
  const fillText = length => ''.padEnd(length, pattern).trim();
  return buildPdfInput({
    notice: {
      stateCode,
      fieldOffice: fillText(120),
      accountNumber: fillText(120),
      assessedValueCents: MAX_CENTS,
      marketValueCents: MAX_CENTS,
      noticeDate: '2027-09-20',
      appealDeadline: '2027-09-28',
      evidenceDueDate: '2027-09-29',
      hearingDate: '2027-09-30',
      notes: fillText(5000),
    },
    assets: buildList(30, number =>
      buildVariedAsset(number, {
        name: fillText(80),
        tag: fillText(120),
        location: fillText(120),
        quantity: 999999,
        originalCostCents: MAX_CENTS,
        notes: number === 1 ? fillText(5000) : '',
      }),
    ),
    flags: buildList(4, number =>
      buildFlag({
        assetId: `asset-${number}`,
        description: fillText(2000),
        userFigureCents: MAX_CENTS,
      }),
    ),
    photos: buildList(5, number =>
      buildPhoto({
        purpose: 'depreciation',
        caption: fillText(120),
        dataUri: buildImageDataUri(400 * number, 1200),
      }),
    ),
    settings: {
      businessName: fillText(120),
      businessAddress: fillText(120),
      businessPhone: fillText(120),
    },
    includeNotes: true,
  });
}
