import { NativeModules } from 'react-native';
import { biometrics } from '../../src/services/biometrics';
import { privacyScreen } from '../../src/services/privacyScreen';
import { widgets } from '../../src/services/widgets';

let deviceModule;

beforeEach(() => {
  deviceModule = {
    isDeviceSecure: jest.fn(),
    reloadWidgets: jest.fn(),
    setPrivacyScreenEnabled: jest.fn(),
    writeWidgetTimeline: jest.fn(),
  };
  NativeModules.AppealBinderDevice = deviceModule;
});

test('writes the widget timeline as JSON and reloads the widgets', async () => {
  await widgets.writeTimeline({ entries: [] });

  expect(deviceModule.writeWidgetTimeline).toHaveBeenCalledWith(
    '{"entries":[]}',
  );
  expect(deviceModule.reloadWidgets).toHaveBeenCalledTimes(1);
});

test('does not reload the widgets after a failed write', async () => {
  deviceModule.writeWidgetTimeline.mockRejectedValue(new Error('Disk full'));

  await expect(widgets.writeTimeline({})).rejects.toThrow('Disk full');
  expect(deviceModule.reloadWidgets).not.toHaveBeenCalled();
});

test('reports a device without a passcode', async () => {
  deviceModule.isDeviceSecure.mockResolvedValue(false);

  expect(await biometrics.isDeviceSecure()).toBe(false);
});

test('enables the privacy screen', async () => {
  await privacyScreen.setEnabled(true);

  expect(deviceModule.setPrivacyScreenEnabled).toHaveBeenCalledWith(true);
});
