import {
  buildFlag,
  buildSvgDataUri,
  buildList,
  buildPdfInput,
  buildPhoto,
  buildVariedAsset,
} from '../../__tests__/pdf/pdfInputs';
import { MAX_CENTS } from '../../src/domain/money';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LINE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
} from '../../src/domain/schemas/limits';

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
      fieldOffice: fillText(MAX_LINE_LENGTH),
      accountNumber: fillText(MAX_LINE_LENGTH),
      assessedValueCents: MAX_CENTS,
      marketValueCents: MAX_CENTS,
      noticeDate: '2027-09-20',
      appealDeadline: '2027-09-28',
      evidenceDueDate: '2027-09-29',
      hearingDate: '2027-09-30',
      notes: fillText(MAX_NOTES_LENGTH),
    },
    assets: buildList(30, number =>
      buildVariedAsset(number, {
        name: fillText(MAX_NAME_LENGTH),
        tag: fillText(MAX_LINE_LENGTH),
        location: fillText(MAX_LINE_LENGTH),
        quantity: MAX_QUANTITY,
        originalCostCents: MAX_CENTS,
        notes: number === 1 ? fillText(MAX_NOTES_LENGTH) : '',
      }),
    ),
    flags: buildList(4, number =>
      buildFlag({
        assetId: `asset-${number}`,
        description: fillText(MAX_DESCRIPTION_LENGTH),
        userFigureCents: MAX_CENTS,
      }),
    ),
    photos: buildList(5, number =>
      buildPhoto({
        purpose: 'depreciation',
        caption: fillText(MAX_LINE_LENGTH),
        dataUri: buildSvgDataUri(400 * number, 1200),
      }),
    ),
    settings: {
      businessName: fillText(MAX_LINE_LENGTH),
      businessAddress: fillText(MAX_LINE_LENGTH),
      businessPhone: fillText(MAX_LINE_LENGTH),
    },
    includeNotes: true,
  });
}
