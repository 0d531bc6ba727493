import { act, render, screen, userEvent } from '@testing-library/react-native';
import App from '../../App';
import FakeDatePicker from '../../dev/FakeDatePicker';
import { createTestServices } from './createTestServices';

/** Runs pending promises and every timer that is due within durationMs. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services) {
  render(<App services={{ ...services, DatePicker: FakeDatePicker }} />);
  await advanceTime();
  return { services, user: userEvent.setup({ advanceTimers: advanceTime }) };
}

/** options are those of createTestServices. */
export async function renderApp(options) {
  return launchApp(await createTestServices(options));
}

/** Ends the process, which rolls back an open transaction, and launches on the same storage. */
export function restartApp(services) {
  screen.unmount();
  services.database.closeConnection();
  return launchApp(services);
}
