import { CATEGORY_LABELS } from '../../src/domain/labels';

const CATEGORIES = Object.keys(CATEGORY_LABELS);

export function buildList(length, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index + 1));
}

export function buildSvgDataUri(width, height) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="gray"/></svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

export function buildAsset(number, fields) {
  return {
    id: `asset-${number}`,
    name: `Workbench ${number}`,
    category: 'equipment',
    status: 'in_use',
    acquisitionYear: 2020,
    originalCostCents: 100000,
    ...fields,
  };
}

/** An asset with a tag and a location, whose other fields vary with number. */
export function buildVariedAsset(number, fields) {
  const isDisposed = number % 10 === 0;
  return buildAsset(number, {
    category: CATEGORIES[number % CATEGORIES.length],
    status: isDisposed ? 'disposed_ghost' : 'in_use',
    disposalDate: isDisposed ? '2026-05-28' : null,
    acquisitionYear: 2026 - (number % 23),
    originalCostCents: 12550 * ((number % 97) + 1),
    tag: `EQ-${1000 + number}`,
    location: 'Back warehouse',
    ...fields,
  });
}

export function buildFlag(fields) {
  return { type: 'ghost_asset', description: 'Sold in March.', ...fields };
}

export function buildPhoto(fields) {
  return {
    assetId: 'asset-1',
    purpose: 'disposal',
    takenAt: '2027-04-20T12:00:00.000Z',
    dataUri: buildSvgDataUri(1600, 1200),
    ...fields,
  };
}

/** The argument of both PDF builders. notice is merged into a default notice. */
export function buildPdfInput({ notice, ...overrides } = {}) {
  return {
    notice: {
      taxYear: 2027,
      assessedValueCents: 18450000,
      fieldOffice: 'Travis Central Appraisal',
      accountNumber: 'P-0048213',
      noticeDate: '2027-04-15',
      appealDeadline: '2027-05-17',
      stateCode: 'TX',
      ...notice,
    },
    assets: [],
    flags: [],
    photos: [],
    settings: {
      businessName: 'Cedar Street Machine Works',
      businessAddress: '410 Cedar Street, Austin, TX',
      businessPhone: '512-555-0142',
    },
    today: '2027-04-24',
    ...overrides,
  };
}
