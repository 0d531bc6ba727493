import { NativeModules } from 'react-native';

/** Hides the app's content in the app switcher. */
export const privacyScreen = {
  setEnabled: isEnabled =>
    NativeModules.AppealBinderDevice.setPrivacyScreenEnabled(isEnabled),
};
