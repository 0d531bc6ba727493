import { listAssets, updateAsset } from '../../src/database/assets';
import SEARCH_CASES from '../cases/asset_search.json';
import { buildAsset } from '../support/records';
import { createTestDatabase } from '../support/testDatabase';

function searchNames(database, query) {
  return listAssets(database, { query }).map(asset => asset.name);
}

test.each(SEARCH_CASES)(
  'matches $query to $expectedNames',
  async ({ names, query, expectedNames }) => {
    const assets = names.map(name => buildAsset({ id: name, name }));
    const database = await createTestDatabase({ assets });

    const foundNames = searchNames(database, query);

    expect(new Set(foundNames)).toEqual(new Set(expectedNames));
  },
);

test.each([
  ['a fraction character', '½ HP pump', '1/2 hp'],
  ['prime marks', '6′ x 30″ prep table', '6\' 30"'],
  ['a non-breaking hyphen', 'Walk\u2011in cooler', 'walk-in'],
  ['a soft hyphen', 'Com\u00adpressor', 'compressor'],
  ['a multiplication sign', '4×8 router table', '4x8'],
  ['a ligature', 'Ofﬁce chair', 'office'],
])(
  'finds a name pasted with %s from keyboard characters',
  async (_, name, query) => {
    const database = await createTestDatabase({
      assets: [buildAsset({ name })],
    });

    expect(searchNames(database, query)).toEqual([name]);
  },
);

test.each([
  ['its tag', 'sn-0417'],
  ['its location', 'back room'],
  ['words from different fields', 'room lathe'],
  ['a tag pasted with text direction marks', '\u202aSN-0417\u202c'],
])('finds an asset by %s', async (_, query) => {
  const database = await createTestDatabase({
    assets: [buildAsset({ tag: 'SN-0417', location: 'Back room' })],
  });

  expect(searchNames(database, query)).toEqual(['Bench lathe']);
});

test('does not search the notes', async () => {
  const database = await createTestDatabase({
    assets: [buildAsset({ notes: 'Leased' })],
  });

  expect(searchNames(database, 'leased')).toEqual([]);
});

test('searches the new name and the unchanged tag after a rename', async () => {
  const database = await createTestDatabase({
    assets: [buildAsset({ tag: 'SN-0417' })],
  });

  updateAsset(database, 'asset-1', { name: 'Drill press' });

  expect(searchNames(database, 'drill 0417')).toEqual(['Drill press']);
  expect(searchNames(database, 'lathe')).toEqual([]);
});

test('returns no match for a pasted query of 2,000 words', async () => {
  const database = await createTestDatabase({ assets: [buildAsset()] });
  const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);

  expect(searchNames(database, words.join(' '))).toEqual([]);
});
