import Share from 'react-native-share';
import { shareSheet } from '../../src/services/shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a file URI and does not treat a cancel as an error', async () => {
  await shareSheet.sharePdf('/cache/exports/Evidence-2027.pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/Evidence-2027.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});
