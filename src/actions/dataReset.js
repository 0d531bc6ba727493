import { DEFAULT_SETTINGS } from '../domain/settings';
import { readBillingResponse } from './billing';
import { updateSettings } from './settings';
import { startApp } from './startup';

/** Stores the intent first, so the next launch completes an interrupted deletion. */
export async function deleteAllData(context) {
  await updateSettings(context, { isDeletionPending: true });
  await startApp(context);
}

/** Keeps the records. The lost lockEnabled value may have been true, so the lock is set. */
export async function resetUnreadableSettings(context) {
  const { billing, settingsStorage } = context.services;
  context.store.setState({ startupStatus: 'loading' });
  // The store is asked first, because a start as free applies the lapse rules.
  const { entitlement } = await readBillingResponse(
    billing.getEntitlement(),
  ).catch(() => DEFAULT_SETTINGS);
  try {
    await settingsStorage.writeSettings({
      ...DEFAULT_SETTINGS,
      entitlement,
      lockEnabled: true,
    });
  } finally {
    await startApp(context);
  }
}
