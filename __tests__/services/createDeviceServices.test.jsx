import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createFakeServices } from '../../dev/createFakeServices';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { registerApp } from '../../src/services/registerApp';
import { unavailableBilling } from '../../src/services/unavailableBilling';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {},
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));

function listMemberPaths(services) {
  return Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service ?? {}).map(key => `${serviceName}.${key}`),
  );
}

test('every adapter member has a stand-in of the same name', () => {
  const services = { ...createDeviceServices(), billing: unavailableBilling };

  expect(listMemberPaths(createFakeServices({}))).toEqual(
    expect.arrayContaining(listMemberPaths(services)),
  );
});

test('registerApp mounts App with its services inside the gesture root', () => {
  const App = () => null;
  const services = createDeviceServices();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  registerApp(App, services);
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const AppRoot = getRootComponent();
  render(<AppRoot />);

  const gestureRoot = screen.UNSAFE_getByType(GestureHandlerRootView);
  expect(gestureRoot.findByType(App).props.services).toBe(services);
});
