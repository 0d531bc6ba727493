import ReactNativeBiometrics from 'react-native-biometrics';
import { biometrics } from '../../src/services/biometrics';

jest.mock('react-native-biometrics', () => jest.fn());

const isSensorAvailable = jest.fn();
const simplePrompt = jest.fn();

beforeEach(() => {
  ReactNativeBiometrics.mockReturnValue({ isSensorAvailable, simplePrompt });
  isSensorAvailable.mockResolvedValue({
    available: true,
    biometryType: 'FaceID',
  });
  simplePrompt.mockResolvedValue({ success: true });
});

test('reports the enrolled biometry type', async () => {
  expect(await biometrics.getBiometryType()).toBe('FaceID');
});

test('reports null when nothing is enrolled', async () => {
  isSensorAvailable.mockResolvedValue({
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  });

  expect(await biometrics.getBiometryType()).toBeNull();
});

test('does not count a passcode as enrolled biometrics', async () => {
  await biometrics.getBiometryType();

  expect(ReactNativeBiometrics).toHaveBeenLastCalledWith({
    allowDeviceCredentials: false,
  });
});

test('prompts with the message and the passcode fallback', async () => {
  await biometrics.authenticateUser('Unlock');

  expect(ReactNativeBiometrics).toHaveBeenLastCalledWith({
    allowDeviceCredentials: true,
  });
  expect(simplePrompt).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});

test('resolves to true after a successful check', async () => {
  expect(await biometrics.authenticateUser('Unlock')).toBe(true);
});

test('resolves to false after a cancel', async () => {
  simplePrompt.mockResolvedValue({
    success: false,
    error: 'User cancellation',
  });

  expect(await biometrics.authenticateUser('Unlock')).toBe(false);
});

test('rejects on a lockout', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  await expect(biometrics.authenticateUser('Unlock')).rejects.toThrow(
    'Too many attempts',
  );
});
