import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { listPhotoFiles } from '../../support/deviceState';
import { buildPhotos, renderAssetDetail } from '../../support/deviceSteps';
import { advanceTime } from '../../support/renderApp';
import { chooseOption, fillFields, pressButton } from '../../support/userSteps';

const INITIAL_GESTURE_VALUES = { translationX: 0, scale: 1 };

async function renderViewer({ photoNumber = 2, photoCount = 3 } = {}) {
  const app = await renderAssetDetail({ photos: buildPhotos(photoCount) });
  await pressButton(app.user, `Photo ${photoNumber}, Disposal`);
  return app;
}

async function performGesture(testId, values) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...INITIAL_GESTURE_VALUES },
      { state: State.ACTIVE, ...INITIAL_GESTURE_VALUES },
      { state: State.ACTIVE, ...values },
      { state: State.END, ...values },
    ]),
  );
  await advanceTime();
}

const dragPhoto = translationX =>
  performGesture('photo-drag', { translationX });
const pinchPhoto = scale => performGesture('photo-pinch', { scale });

/** Returns { translateX, translateY, scale } of the view around the image. */
function getPhotoTransform() {
  let element = screen.getByTestId('photo-image');
  while (!element.props.style?.transform) {
    element = element.parent;
  }
  return Object.assign({}, ...element.props.style.transform);
}

test('opens on the tapped photo with its caption, purpose and date', async () => {
  await renderViewer();

  expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Caption 2')).toBeOnTheScreen();
  expect(screen.getByText(/Disposal.*Added Apr 24, 2027/)).toBeOnTheScreen();
});

test.each([
  ['Next photo', 'Photo 3 of 3'],
  ['Previous photo', 'Photo 1 of 3'],
])('"%s" steps to "%s" and no further', async (name, expectedText) => {
  const { user } = await renderViewer();

  await pressButton(user, name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  [-120, 2, 'Photo 3 of 3'],
  [120, 2, 'Photo 1 of 3'],
  [-20, 2, 'Photo 2 of 3'],
  [-120, 3, 'Photo 3 of 3'],
])(
  'a drag of %i points on photo %i shows "%s"',
  async (translationX, photoNumber, expectedText) => {
    await renderViewer({ photoNumber });

    await dragPhoto(translationX);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  [2, 2],
  [10, 4],
  [0.5, 1],
])('a pinch by %d sets the scale to %d', async (pinchScale, expectedScale) => {
  await renderViewer();

  await pinchPhoto(pinchScale);

  expect(getPhotoTransform().scale).toBe(expectedScale);
});

test('pans a zoomed photo to its edge instead of changing photos', async () => {
  await renderViewer();
  fireEvent(screen.getByRole('img', { name: 'Caption 2' }), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
  await pinchPhoto(2);

  await dragPhoto(-500);

  expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
  expect(getPhotoTransform().translateX).toBe(-200);
});

test('shows the next photo unzoomed', async () => {
  const { user } = await renderViewer();
  await pinchPhoto(2);

  await pressButton(user, 'Next photo');

  expect(getPhotoTransform().scale).toBe(1);
});

test('shows an edited caption and purpose', async () => {
  const { user } = await renderViewer();
  await pressButton(user, 'Edit photo');
  await chooseOption(user, 'Ghost');
  fillFields({ Caption: 'Empty bay' });

  await pressButton(user, 'Save photo');

  expect(screen.getByText('Empty bay')).toBeOnTheScreen();
  expect(screen.getByText(/Ghost.*Added/)).toBeOnTheScreen();
});

test('deletes the file of the current photo and shows the remaining one', async () => {
  const { user, services } = await renderViewer({ photoCount: 2 });
  await pressButton(user, 'Delete photo');

  await pressButton(user, 'Delete');

  expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
  expect(listPhotoFiles(services)).toEqual(['/documents/photos/photo-1.jpg']);
});

test('keeps the photo when its deletion is cancelled', async () => {
  const { user, services } = await renderViewer();
  await pressButton(user, 'Delete photo');

  await pressButton(user, 'Cancel');

  expect(listPhotoFiles(services)).toHaveLength(3);
});

test('returns to the asset after its only photo is deleted', async () => {
  const { user } = await renderViewer({ photoNumber: 1, photoCount: 1 });
  await pressButton(user, 'Delete photo');

  await pressButton(user, 'Delete');

  expect(screen.getByText('Photos (0)')).toBeOnTheScreen();
});
