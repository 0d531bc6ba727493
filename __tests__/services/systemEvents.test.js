import { AppState, BackHandler, Linking } from 'react-native';
import {
  appState,
  backHandler,
  linking,
} from '../../src/services/systemEvents';

const WIDGET_URL = 'appealbinder://dashboard';

function spyOnEventSource(eventSource) {
  const listenersByEventName = new Map();
  jest
    .spyOn(eventSource, 'addEventListener')
    .mockImplementation((eventName, listener) => {
      listenersByEventName.set(eventName, listener);
      return { remove: () => listenersByEventName.delete(eventName) };
    });
  return (eventName, event) => listenersByEventName.get(eventName)?.(event);
}

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
});

describe.each([
  {
    eventName: 'change',
    eventSource: AppState,
    addListener: appState.subscribeToChange,
    event: 'background',
    expectedValue: 'background',
  },
  {
    eventName: 'hardwareBackPress',
    eventSource: BackHandler,
    addListener: backHandler.subscribeToPress,
  },
  {
    eventName: 'url',
    eventSource: Linking,
    addListener: linking.subscribeToUrl,
    event: { url: WIDGET_URL },
    expectedValue: WIDGET_URL,
  },
])('$eventName event', testCase => {
  const { eventName, eventSource, addListener, event, expectedValue } =
    testCase;

  test('reaches the listener', () => {
    const emitEvent = spyOnEventSource(eventSource);
    const listener = jest.fn();
    addListener(listener);

    emitEvent(eventName, event);

    expect(listener.mock.calls).toEqual([[expectedValue]]);
  });

  test('is not delivered after unsubscribe', () => {
    const emitEvent = spyOnEventSource(eventSource);
    const listener = jest.fn();
    const unsubscribe = addListener(listener);
    unsubscribe();

    emitEvent(eventName, event);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('launch URL', () => {
  beforeEach(() => {
    spyOnEventSource(Linking);
    Linking.getInitialURL.mockResolvedValue(WIDGET_URL);
  });

  test('reaches the listener', async () => {
    const listener = jest.fn();

    linking.subscribeToUrl(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[WIDGET_URL]]);
  });

  test('is not delivered after unsubscribe', async () => {
    const listener = jest.fn();
    const unsubscribe = linking.subscribeToUrl(listener);

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
  });
});

test('reads the app state at the time of the call', () => {
  AppState.currentState = 'inactive';

  expect(appState.getCurrentState()).toBe('inactive');
});
