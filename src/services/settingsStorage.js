// The default store is the only one that iOS can include in a device backup.
import AsyncStorage from '@react-native-async-storage/async-storage';

const SETTINGS_KEY = 'settings';

/** Resolves to null only when nothing is stored, which means a first run. */
async function readSettings() {
  const settingsJson = await AsyncStorage.getItem(SETTINGS_KEY);
  if (settingsJson === null) {
    return null;
  }
  const settings = JSON.parse(settingsJson);
  if (!settings || typeof settings !== 'object' || Array.isArray(settings)) {
    throw new Error(`The value of key "${SETTINGS_KEY}" is not a JSON object`);
  }
  return settings;
}

function writeSettings(settings) {
  return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export const settingsStorage = { readSettings, writeSettings };
