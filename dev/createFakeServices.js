import { createFakeBilling } from './fakeBilling';
import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeClock } from './fakeClock';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePdfRenderer } from './fakePdfRenderer';
import { createFakeSettingsStorage } from './fakeSettingsStorage';
import {
  createFakeAppState,
  createFakeBackHandler,
  createFakeLinking,
} from './fakeSystemEvents';
import {
  createFakePrivacyScreen,
  createFakeShareSheet,
  createFakeSystemSettings,
  createFakeWidgets,
} from './fakeSystemOutputs';

/**
 * Returns an in-memory stand-in for every service except DatePicker, so that
 * plain Node can load it. SQL is the result of sql.js's initSqlJs().
 */
export function createFakeServices({ SQL }) {
  const clock = createFakeClock();
  const fileSystem = createFakeFileSystem();

  return {
    appState: createFakeAppState(),
    backHandler: createFakeBackHandler(),
    billing: createFakeBilling({ clock }),
    biometrics: createFakeBiometrics(),
    clock,
    database: createFakeDatabase({ SQL }),
    fileSystem,
    imagePicker: createFakeImagePicker({ fileSystem }),
    initialSafeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    linking: createFakeLinking(),
    notifications: createFakeNotifications({ clock }),
    pdfRenderer: createFakePdfRenderer({ fileSystem }),
    privacyScreen: createFakePrivacyScreen(),
    settingsStorage: createFakeSettingsStorage(),
    shareSheet: createFakeShareSheet(),
    systemSettings: createFakeSystemSettings(),
    widgets: createFakeWidgets(),
  };
}
