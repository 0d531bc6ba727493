import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, StatusBar } from 'react-native';
import { openNewAssetForm, saveAsset } from '../support/recordSteps';
import { buildAssets, buildNotice } from '../support/records';
import { renderApp } from '../support/renderApp';

function renderDashboard({ fontScale = 1 } = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  return renderApp({
    notices: [buildNotice()],
    assets: buildAssets(2, { noticeId: 'notice-1' }),
  });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ring', '23 days left'],
  ['chart', 'Assets by status: 2 in use, 0 disposed/ghost, 0 misclassified'],
])('gives the %s spoken text', async (graphicName, expectedName) => {
  await renderDashboard();

  expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
});

test("announces a field's error", async () => {
  const { user } = await renderDashboard();
  await openNewAssetForm(user);

  await saveAsset(user);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name',
  );
});

test('enlarges the ring with its text at 200%', async () => {
  await renderDashboard({ fontScale: 2 });

  expect(screen.getByRole('img', { name: '23 days left' })).toHaveStyle({
    width: 200,
    height: 200,
  });
});

test('widens paired fields at 200%, so that they wrap to a line each', async () => {
  const { user } = await renderDashboard({ fontScale: 2 });

  await openNewAssetForm(user);

  const [firstCell] = screen.getAllByTestId('field-cell');
  expect(firstCell).toHaveStyle({ flexBasis: 284 });
});

test('slides no screen when Reduce Motion is on', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const { user } = await renderDashboard();

  await openNewAssetForm(user);

  const nativeScreens = screen.UNSAFE_getAllByType('RNSScreen');
  expect(nativeScreens.at(-1).props.stackAnimation).toBe('fade');
});

test('keeps the status bar light, for the blue header', async () => {
  await renderDashboard();

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});
