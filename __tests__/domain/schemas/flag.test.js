import {
  parseFlagFormValues,
  toFlagFormValues,
} from '../../../src/domain/schemas/flag';
import { buildFlag } from '../../support/records';

function parseFlag(fields) {
  return parseFlagFormValues(toFlagFormValues(buildFlag(fields)));
}

test.each([
  ['only a notice', { noticeId: 'notice-1', assetId: null }],
  ['only an asset', { noticeId: null, assetId: 'asset-1' }],
  ['no figure', { userFigureCents: null }],
  ['a figure of zero', { userFigureCents: 0 }],
  ['a description of 2,000 characters', { description: 'x'.repeat(2000) }],
])('accepts a flag with %s', (_, fields) => {
  expect(parseFlag(fields)).toMatchObject(fields);
});

test.each([
  [
    'neither a notice nor an asset',
    { noticeId: null },
    'A flag needs a notice or an asset',
  ],
  ['no type', { type: null }, 'Choose what you dispute'],
  ['a blank description', { description: ' \n' }, 'Describe the dispute point'],
  [
    'a description of 2,001 characters',
    { description: 'x'.repeat(2001) },
    'Use at most 2,000 characters',
  ],
])('refuses a flag with %s', (_, fields, expectedMessage) => {
  expect(() => parseFlag(fields)).toThrow(expectedMessage);
});
