import { buildPhotos } from '../../dev/sampleData/recordBuilders';
import { MAX_CENTS } from '../../src/domain/money';
import { MAX_PHOTOS_PER_ASSET } from '../../src/domain/photos';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LINE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
} from '../../src/domain/schemas/limits';

// The assessed values that identify the notices of the "pro" scenario.
export const OPEN_NOTICE = '$184,500';
export const WAREHOUSE_NOTICE = '$41,250';
export const FILED_NOTICE = '$171,900';
export const CLOSED_NOTICE = '$166,000';

export const NOTICE = {
  id: 'notice',
  taxYear: 2027,
  assessedValueCents: 9600000,
  fieldOffice: 'Travis Central Appraisal',
  appealDeadline: '2027-05-17',
  stateCode: 'TX',
};

export const ASSET = {
  id: 'notice-asset',
  noticeId: NOTICE.id,
  name: 'Bench lathe',
  category: 'machinery',
  status: 'in_use',
};

function repeatText(text, length) {
  return ''.padEnd(length, `${text} `).trim();
}

export const LONGEST_BUSINESS_NAME = repeatText(
  'Metropolitan Precision Manufacturing and Warehousing',
  MAX_LINE_LENGTH,
);

const LONGEST_NUMBER = ''.padEnd(MAX_LINE_LENGTH, 'WM0048213');
const LONGEST_NOTES = repeatText('Bring the invoices.', MAX_NOTES_LENGTH);

/** Every text at its length limit, every amount at MAX_CENTS, and an asset at its photo limit. */
export const LONGEST_RECORDS = {
  notices: [
    {
      ...NOTICE,
      assessedValueCents: MAX_CENTS,
      marketValueCents: MAX_CENTS,
      fieldOffice: repeatText(
        'Consolidated Metropolitan Assessment Administration',
        MAX_LINE_LENGTH,
      ),
      accountNumber: LONGEST_NUMBER,
      noticeDate: '2026-09-30',
      appealDeadline: '2028-09-30',
      stateCode: 'DC',
      notes: LONGEST_NOTES,
    },
    { ...NOTICE, id: 'closed-notice', status: 'closed' },
  ],
  assets: [
    {
      ...ASSET,
      name: repeatText('Computerized horizontal machining', MAX_NAME_LENGTH),
      status: 'disposed_ghost',
      acquisitionYear: 2016,
      disposalDate: '2026-09-30',
      originalCostCents: MAX_CENTS,
      quantity: MAX_QUANTITY,
      location: repeatText('Northwest warehouse mezzanine', MAX_LINE_LENGTH),
      tag: LONGEST_NUMBER,
      notes: LONGEST_NOTES,
    },
  ],
  flags: [
    {
      id: 'flag',
      noticeId: NOTICE.id,
      assetId: ASSET.id,
      type: 'under_depreciation',
      description: repeatText('The spindle is worn.', MAX_DESCRIPTION_LENGTH),
      userFigureCents: MAX_CENTS,
    },
  ],
  photos: buildPhotos(
    NOTICE.id,
    Array(MAX_PHOTOS_PER_ASSET).fill([
      'asset',
      'mill',
      'depreciation',
      repeatText('Rust and coolant stains on the enclosure', MAX_LINE_LENGTH),
    ]),
  ),
};
