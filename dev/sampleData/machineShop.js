import { addDays, addYears, getYear } from '../../src/domain/calendarDate';
import {
  SHOP_ASSET_ROWS,
  SHOP_FLAG_ROWS,
  SHOP_PHOTO_ROWS,
  WAREHOUSE_ASSET_ROWS,
  WAREHOUSE_FLAG_ROWS,
} from './machineShopRows';
import { buildAssets, buildFlags, buildPhotos } from './recordBuilders';

export const MACHINE_SHOP_SETTINGS = {
  defaultState: 'TX',
  businessName: 'Cedar Street Machine Works',
  businessAddress: '1200 Cedar Street, Austin, TX 78702',
  businessPhone: '(512) 555-0142',
};

function buildShopNotice(today, yearOffset, fields) {
  return {
    taxYear: getYear(today) + yearOffset,
    fieldOffice: 'Travis Central Appraisal',
    accountNumber: 'P-0048213',
    noticeDate: addYears(addDays(today, -7), yearOffset),
    appealDeadline: addYears(addDays(today, 23), yearOffset),
    stateCode: 'TX',
    ...fields,
  };
}

function buildNotices(today) {
  return [
    buildShopNotice(today, -2, {
      id: 'travis-closed',
      assessedValueCents: 16600000,
      status: 'closed',
    }),
    buildShopNotice(today, -1, {
      id: 'travis-filed',
      assessedValueCents: 17190000,
      status: 'filed',
      evidenceDueDate: addDays(today, 27),
      hearingDate: addDays(today, 41),
    }),
    buildShopNotice(today, 0, {
      id: 'travis',
      assessedValueCents: 18450000,
      notes:
        'Ask the office for its asset listing before the informal meeting.',
    }),
    buildShopNotice(today, 0, {
      id: 'hays',
      assessedValueCents: 4125000,
      fieldOffice: 'Hays County Appraisal',
      accountNumber: 'P-77120',
      appealDeadline: addDays(today, 34),
    }),
  ];
}

/** A business with two accounts, in its third year of appeals. */
export function buildMachineShopRecords(today) {
  return {
    notices: buildNotices(today),
    assets: [
      ...buildAssets('travis-closed', SHOP_ASSET_ROWS.slice(0, 21)),
      ...buildAssets('travis-filed', SHOP_ASSET_ROWS.slice(0, 22)),
      ...buildAssets('travis', SHOP_ASSET_ROWS),
      ...buildAssets('hays', WAREHOUSE_ASSET_ROWS),
    ],
    flags: [
      ...buildFlags('travis-filed', SHOP_FLAG_ROWS.slice(0, 3)),
      ...buildFlags('travis', SHOP_FLAG_ROWS),
      ...buildFlags('hays', WAREHOUSE_FLAG_ROWS),
    ],
    photos: buildPhotos('travis', SHOP_PHOTO_ROWS),
  };
}
