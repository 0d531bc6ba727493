import { insertFlags } from '../../src/database/flags';
import { buildFlag, buildNotice } from '../support/records';
import { createTestDatabase, readTable } from '../support/testDatabase';

test('stores the same rows as one insert per flag', async () => {
  const notices = [buildNotice()];
  const createdAt = '2027-04-24T15:00:00.000Z';
  const flags = [
    buildFlag({ id: 'z', createdAt, description: '6\' x 30" \\ É 😀\n[1]' }),
    buildFlag({
      id: 'a',
      createdAt,
      description: '12',
      userFigureCents: 999999999999,
    }),
  ];
  const expectedDatabase = await createTestDatabase({ notices, flags });
  const database = await createTestDatabase({ notices });

  insertFlags(database, flags);

  expect(readTable(database, 'DisputeFlag')).toEqual(
    readTable(expectedDatabase, 'DisputeFlag'),
  );
});
