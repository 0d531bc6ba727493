import { NativeModules } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';

async function getBiometryType() {
  // With allowDeviceCredentials, a passcode alone would count as a sensor.
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });
  const { available, biometryType } = await sensor.isSensorAvailable();
  return available ? biometryType : null;
}

/** Resolves to false on a cancel. Rejects on a lockout or any other error. */
async function authenticateUser(promptMessage) {
  const prompt = new ReactNativeBiometrics({ allowDeviceCredentials: true });
  const { success } = await prompt.simplePrompt({ promptMessage });
  return success === true;
}

export const biometrics = {
  getBiometryType,
  authenticateUser,
  isDeviceSecure: () => NativeModules.AppealBinderDevice.isDeviceSecure(),
};
