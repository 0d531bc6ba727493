import { toCalendarDate } from '../domain/deadline';
import { refreshEntitlement } from './billing';
import { syncDevice } from './deviceSync';
import {
  lockIfTimedOut,
  recordBackgroundTime,
  refreshBiometryType,
} from './lock';
import { refreshNotificationPermission } from './reminders';

export function refreshToday({ services, store }) {
  store.setState({ today: toCalendarDate(services.clock.getNow()) });
}

/** Reads what can change while the app is closed. A failed read keeps the previous value. */
export function refreshDeviceState(context) {
  return Promise.allSettled([
    refreshNotificationPermission(context),
    refreshBiometryType(context),
    refreshEntitlement(context),
    syncDevice(context),
  ]);
}

/** "inactive" does not count toward the lock: iOS reports it during the Face ID prompt. */
export function applyAppState(context, appState) {
  context.store.setState({ isAppActive: appState === 'active' });
  if (appState === 'background') {
    recordBackgroundTime(context);
  } else if (appState === 'active') {
    lockIfTimedOut(context);
    refreshToday(context);
    if (context.store.getState().startupStatus === 'ready') {
      refreshDeviceState(context);
    }
  }
}
