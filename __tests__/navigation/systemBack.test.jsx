import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { openNewAssetForm, selectAllAssets } from '../support/recordSteps';
import { buildAsset, buildNotice } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';
import { chooseOption, fillFields, pressButton } from '../support/userSteps';

const DISCARD_TITLE = 'Discard your changes?';
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let user;
let services;

async function changeAssetForm() {
  await openNewAssetForm(user);
  fillFields({ Name: 'Mixer' });
}

/** The app's own handlers come first, then the navigator's. */
async function pressAndroidBack() {
  const [, handleNavigatorBack] = addBackListener.mock.lastCall;
  act(() => {
    if (!services.backHandler.emitPress()) {
      handleNavigatorBack();
    }
  });
  await advanceTime();
}

async function dragSheet(translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { translationY: 0 },
      { translationY },
    ]),
  );
  await advanceTime(500);
}

beforeEach(async () => {
  ({ user, services } = await renderApp({
    notices: [buildNotice()],
    assets: [buildAsset()],
  }));
});

describe("Android's back button", () => {
  test('asks before leaving a changed form', async () => {
    await changeAssetForm();

    await pressAndroidBack();

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('closes a dialog and keeps the form under it', async () => {
    await changeAssetForm();
    await pressButton(user, 'Close');

    await pressAndroidBack();

    expect(screen.getByDisplayValue('Mixer')).toBeOnTheScreen();
  });
});

test("iOS's back swipe is cancelled on a changed form, which asks instead", async () => {
  await changeAssetForm();
  const formScreen = screen
    .UNSAFE_getAllByProps({ preventNativeDismiss: true })
    .at(-1);

  fireEvent(formScreen, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

describe('dragging a sheet down', () => {
  beforeEach(() => pressButton(user, 'Flag dispute'));

  test('closes it', async () => {
    await dragSheet(200);

    expect(screen.queryByText('Save flag')).not.toBeOnTheScreen();
  });

  test('keeps it open after a short drag', async () => {
    await dragSheet(30);

    expect(screen.getByText('Save flag')).toBeOnTheScreen();
  });

  test('asks first when its form is changed', async () => {
    fillFields({ Description: 'Sold in March.' });

    await dragSheet(200);

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});

test('opens the dialog that follows a sheet only after the sheet is removed', async () => {
  await selectAllAssets(user);
  await pressButton(user, 'Set status');

  await chooseOption(user, 'Disposed/ghost');

  const layers = screen.UNSAFE_getAllByProps({ role: 'dialog' });
  expect(layers.map(({ props }) => props['aria-label'])).not.toContain(
    'Set status',
  );
  expect(screen.getByText('Add a ghost asset flag?')).toBeOnTheScreen();
});
