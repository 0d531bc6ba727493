import { insertRecords } from '../../dev/sampleData/insertRecords';
import {
  buildAsset,
  buildFlag,
  buildNotice,
  buildPhoto,
} from '../support/records';
import { createTestDatabase } from '../support/testDatabase';

const CONSTRAINT_ERROR = /constraint failed|cannot store/;
let database;

beforeEach(async () => {
  database = await createTestDatabase({
    notices: [buildNotice()],
    assets: [buildAsset()],
    photos: [buildPhoto()],
  });
});

test.each([
  ['a duplicate id', { id: 'notice-1' }],
  ['a tax year before 1990', { taxYear: 1989 }],
  ['a negative value', { assessedValueCents: -1 }],
  ['a 13-digit value', { assessedValueCents: 1000000000000 }],
  ['a fraction of a cent', { assessedValueCents: 10.5 }],
  ['a negative market value', { marketValueCents: -1 }],
  ['an empty field office', { fieldOffice: '' }],
  ['no deadline', { appealDeadline: null }],
  ['a deadline with a time', { appealDeadline: '2027-05-17T00:00:00Z' }],
  ['a deadline before the notice date', { noticeDate: '2027-05-18' }],
  ['a hearing date in another format', { hearingDate: '06/12/2027' }],
  ['a state name as its code', { stateCode: 'Texas' }],
  ['an unknown status', { status: 'won' }],
])('refuses a notice with %s', (_, fields) => {
  const notices = [buildNotice({ id: 'notice-2', ...fields })];

  expect(() => insertRecords(database, { notices })).toThrow(CONSTRAINT_ERROR);
});

test.each([
  ['an empty name', { name: '' }],
  ['a name of 81 characters', { name: 'x'.repeat(81) }],
  ['an unknown category', { category: 'vehicle' }],
  ['an unknown status', { status: 'sold' }],
  ['an acquisition year before 1900', { acquisitionYear: 1899 }],
  ['a negative cost', { originalCostCents: -1 }],
  ['a quantity of zero', { quantity: 0 }],
  ['a disposal date in another format', { disposalDate: 'March 2' }],
  ['a notice that does not exist', { noticeId: 'missing' }],
])('refuses an asset with %s', (_, fields) => {
  const assets = [buildAsset({ id: 'asset-2', ...fields })];

  expect(() => insertRecords(database, { assets })).toThrow(CONSTRAINT_ERROR);
});

test.each([
  ['neither a notice nor an asset', { noticeId: null }],
  ['an unknown type', { type: 'other' }],
  ['a negative figure', { userFigureCents: -1 }],
  ['an asset that does not exist', { assetId: 'missing' }],
])('refuses a flag with %s', (_, fields) => {
  const flags = [buildFlag(fields)];

  expect(() => insertRecords(database, { flags })).toThrow(CONSTRAINT_ERROR);
});

test.each([
  ['no asset', { assetId: null }],
  ['an unknown purpose', { purpose: 'receipt' }],
  ['the file of another photo', { filePath: buildPhoto().filePath }],
])('refuses a photo with %s', (_, fields) => {
  const photos = [buildPhoto({ id: 'photo-2', ...fields })];

  expect(() => insertRecords(database, { photos })).toThrow(CONSTRAINT_ERROR);
});
