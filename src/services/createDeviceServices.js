import { Linking, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { biometrics } from './biometrics';
import { createDatabase } from './database';
import AndroidDatePicker from './datePicker/AndroidDatePicker';
import IosDatePicker from './datePicker/IosDatePicker';
import { fileSystem } from './fileSystem';
import { imagePicker } from './imagePicker';
import { createNotifications } from './notifications';
import { pdfRenderer } from './pdfRenderer';
import { privacyScreen } from './privacyScreen';
import { settingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';
import { appState, backHandler, linking } from './systemEvents';
import { widgets } from './widgets';

/**
 * Returns every service except billing, which the entry point chooses. Opens
 * no file and shows no prompt, because a headless Android task runs it too.
 */
export function createDeviceServices() {
  return {
    appState,
    backHandler,
    biometrics,
    clock: { getNow: () => new Date() },
    database: createDatabase(),
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    fileSystem,
    imagePicker,
    initialSafeAreaMetrics: initialWindowMetrics,
    linking,
    notifications: createNotifications(),
    pdfRenderer,
    privacyScreen,
    settingsStorage,
    shareSheet,
    systemSettings: { openSettings: () => Linking.openSettings() },
    widgets,
  };
}
