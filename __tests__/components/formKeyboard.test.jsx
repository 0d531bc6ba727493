import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { openNewAssetForm, saveAsset } from '../support/recordSteps';
import { buildNotice } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/userSteps';

const KEYBOARD_EVENT = { endCoordinates: { screenY: 500, height: 344 } };
const FIELD_OFFSET = 700;

/** Lays the field with this label out at FIELD_OFFSET, and every other one at 0. */
function stubFieldLayout(label) {
  View.prototype.measureLayout.mockImplementation(
    function measureLayout(ancestor, onSuccess) {
      const field = screen
        .UNSAFE_getAllByType(View)
        .find(({ instance }) => instance === this);
      onSuccess(0, within(field).queryByLabelText(label) ? FIELD_OFFSET : 0);
    },
  );
}

function getScrollOffset() {
  return ScrollView.prototype.scrollTo.mock.lastCall[0].y;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Notices', 'Add notice', 'Save notice'],
  ['Assets', 'Add asset', 'Save asset'],
  ['Dashboard', 'Flag dispute', 'Save flag'],
  ['Settings', 'Business details', 'Save details'],
])(
  '%s > %s keeps "%s" in the area above the keyboard',
  async (tabName, buttonName, saveName) => {
    const { user } = await renderApp({ notices: [buildNotice()] });
    await openTab(user, tabName);

    await pressButton(user, buttonName);

    const topmostArea = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
    expect(
      within(topmostArea).getByRole('button', { name: saveName }),
    ).toBeOnTheScreen();
  },
);

describe('the asset form', () => {
  let user;

  beforeEach(async () => {
    ({ user } = await renderApp());
    await openNewAssetForm(user);
  });

  test('scrolls to the first invalid field on save', async () => {
    stubFieldLayout('Original cost');

    await saveAsset(user, {
      Name: 'Mixer',
      'Original cost': '12k',
      Quantity: '0',
    });

    expect(getScrollOffset()).toBeCloseTo(FIELD_OFFSET, -2);
  });

  test('focuses the following field on Next', () => {
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    const [focusedInput] = TextInput.prototype.focus.mock.contexts;
    expect(focusedInput.props['aria-label']).toBe('Year acquired');
  });

  test('scrolls to the focused field when the keyboard appears', async () => {
    stubFieldLayout('Notes');
    fireEvent(screen.getByLabelText('Notes'), 'focus');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT));
    await advanceTime();

    expect(getScrollOffset()).toBeCloseTo(FIELD_OFFSET, -2);
  });
});
