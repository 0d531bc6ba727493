import { businessProfileSchema } from '../domain/schemas/settings';
import { DEFAULT_SETTINGS } from '../domain/settings';

export async function readStoredSettings({ services, store }) {
  const storedSettings = await services.settingsStorage.readSettings();
  const settings = { ...DEFAULT_SETTINGS, ...storedSettings };
  store.setState({ settings, isLocked: settings.lockEnabled });
}

export function mergeSettingsInMemory(store, changes) {
  store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

/** Applies changes only after they are stored, so a failed write changes nothing. */
export function updateSettings(context, changes) {
  const { services, store, enqueueSettingsWrite } = context;
  return enqueueSettingsWrite(async () => {
    await services.settingsStorage.writeSettings({
      ...store.getState().settings,
      ...changes,
    });
    mergeSettingsInMemory(store, changes);
  });
}

export function saveBusinessProfile(context, formValues) {
  return updateSettings(
    context,
    businessProfileSchema.validateSync(formValues),
  );
}
