import { addDays, addYears, getYear } from '../../src/domain/calendarDate';
import { buildPhotoPath } from '../../src/domain/photos';
import {
  SHOP_ASSET_ROWS,
  SHOP_PHOTO_ROWS,
  WAREHOUSE_ASSET_ROWS,
} from './machineShopRows';

const ASSET_ROWS = [...SHOP_ASSET_ROWS, ...WAREHOUSE_ASSET_ROWS];
const COUNTIES = ['Travis', 'Hays', 'Williamson', 'Bexar', 'Comal'];
const STATUS_DISTRIBUTION = [
  ...Array(17).fill('in_use'),
  ...Array(2).fill('disposed_ghost'),
  'misclassified',
];
const FLAG_BY_ASSET_STATUS = {
  disposed_ghost: {
    type: 'ghost_asset',
    description: 'Sold or scrapped before January 1.',
  },
  misclassified: {
    type: 'real_vs_personal',
    description: 'Permanently attached to the building.',
  },
};

/** A linear congruential generator with the Numerical Recipes constants. */
function createRandom(seed) {
  const modulus = 2 ** 32;
  let state = Math.abs(seed) % modulus;

  function getInteger(minimum, maximum) {
    state = (state * 1664525 + 1013904223) % modulus;
    return minimum + Math.floor((state / modulus) * (maximum - minimum + 1));
  }

  return {
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}

/** Each tax year has one notice per county. Only the current year's are open. */
function generateNotice(random, index, today) {
  const ageInYears = Math.floor(index / COUNTIES.length);
  const countyIndex = index % COUNTIES.length;
  return {
    id: `notice-${index + 1}`,
    taxYear: getYear(today) - ageInYears,
    assessedValueCents: random.getInteger(8000, 30000) * 10000,
    fieldOffice: `${COUNTIES[countyIndex]} County Appraisal`,
    accountNumber: `P-${48213 + countyIndex * 1117}`,
    noticeDate: addYears(addDays(today, -7), -ageInYears),
    appealDeadline: addYears(addDays(today, 23 + countyIndex * 4), -ageInYears),
    stateCode: 'TX',
    status: ageInYears === 0 ? 'open' : 'closed',
  };
}

function generateAsset(random, index, notice) {
  const [, name, category, , , location] = random.pickItem(ASSET_ROWS);
  const hasCost = random.getInteger(1, 50) > 1;
  return {
    id: `asset-${index + 1}`,
    noticeId: notice.id,
    name: `${name} ${random.getInteger(100, 999)}`,
    category,
    status: random.pickItem(STATUS_DISTRIBUTION),
    acquisitionYear: notice.taxYear - random.getInteger(1, 15),
    originalCostCents: hasCost ? random.getInteger(150, 40000) * 100 : null,
    location: `${location}, building ${random.getInteger(1, 4)}`,
    tag: `A-${String(index + 1).padStart(5, '0')}`,
    notes: '',
  };
}

function generateFlag(asset, index) {
  return {
    id: `flag-${index + 1}`,
    noticeId: asset.noticeId,
    assetId: asset.id,
    userFigureCents: null,
    ...FLAG_BY_ASSET_STATUS[asset.status],
  };
}

function generatePhoto(random, index, asset) {
  const id = `photo-${index + 1}`;
  const [, imageName, purpose, caption] = random.pickItem(SHOP_PHOTO_ROWS);
  return {
    id,
    assetId: asset.id,
    filePath: buildPhotoPath(id),
    imageName,
    purpose,
    caption,
  };
}

/** Returns input for insertRecords. Equal options give equal records. */
export function generateRecords({
  today,
  assetCount,
  noticeCount = 40,
  photoCount = Math.floor(assetCount / 10),
  seed = 1,
}) {
  const random = createRandom(seed);
  const notices = Array.from({ length: noticeCount }, (_, index) =>
    generateNotice(random, index, today),
  );
  const assets = Array.from({ length: assetCount }, (_, index) =>
    generateAsset(random, index, notices[index % noticeCount]),
  );
  const flags = assets
    .filter(asset => asset.status !== 'in_use')
    .map(generateFlag);
  const photos = Array.from({ length: photoCount }, (_, index) =>
    generatePhoto(random, index, random.pickItem(assets)),
  );
  return { notices, assets, flags, photos };
}
