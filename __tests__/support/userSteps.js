import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

export function pressButton(user, name) {
  return user.press(screen.getByRole('button', { name }));
}

/** A tab has the role "button" on iOS, the platform of the Jest preset. */
export const openTab = pressButton;

export function chooseOption(user, name) {
  return user.press(screen.getByRole('radio', { name }));
}

/** Replaces the text of each labeled field. A date is YYYY-MM-DD. */
export function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export async function setSwitch(name, isOn) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await advanceTime();
}

export async function backgroundApp({ appState, clock }, durationMs) {
  act(() => appState.setState('background'));
  clock.advanceTime(durationMs);
  act(() => appState.setState('active'));
  await advanceTime();
}
