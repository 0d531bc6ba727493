import { hasLockTimeoutElapsed } from '../domain/lock';
import { isContentHidden } from '../store';
import { ignoreRejection } from '../utils/ignoreRejection';
import { updateSettings } from './settings';

/** A rejection, such as a lockout, counts as a failed check. */
function authenticateUser({ biometrics }, promptMessage) {
  return biometrics.authenticateUser(promptMessage).catch(() => false);
}

export async function refreshBiometryType({ services, store }) {
  store.setState({ biometryType: await services.biometrics.getBiometryType() });
}

export function recordBackgroundTime({ services, store }) {
  const nowMs = services.clock.getNow().getTime();
  store.setState(state => ({
    backgroundedAtMs: state.backgroundedAtMs ?? nowMs,
  }));
}

export function lockIfTimedOut({ services, store }) {
  const { settings, isLocked, backgroundedAtMs } = store.getState();
  const hasTimedOut =
    backgroundedAtMs !== null &&
    hasLockTimeoutElapsed(backgroundedAtMs, services.clock.getNow().getTime());
  store.setState({
    isLocked: isLocked || Boolean(settings?.lockEnabled && hasTimedOut),
    backgroundedAtMs: null,
  });
}

/** Resolves to whether the app is unlocked. Any error keeps the lock. */
export async function unlockApp(context) {
  const { services, store } = context;
  const isDeviceSecure = await services.biometrics
    .isDeviceSecure()
    .catch(() => true);
  if (isDeviceSecure === false) {
    // Without a passcode no check can succeed, so the records would be unreachable.
    await ignoreRejection(updateSettings(context, { lockEnabled: false }));
    store.setState({ wasLockTurnedOff: true });
  } else if (!(await authenticateUser(services, 'Unlock AppealBinder'))) {
    return false;
  }
  // Android's passcode screen backgrounds the app. That time must not count
  // toward the next lock, but any further time in the background must.
  store.setState({ isLocked: false, backgroundedAtMs: null });
  if (services.appState.getCurrentState() === 'background') {
    recordBackgroundTime(context);
  }
  return true;
}

/** Resolves to false when the user did not pass the check. */
export async function enableLock(context) {
  const isAuthenticated = await authenticateUser(
    context.services,
    'Turn on app lock',
  );
  if (isAuthenticated) {
    await updateSettings(context, { lockEnabled: true });
  }
  return isAuthenticated;
}

export function disableLock(context) {
  return updateSettings(context, { lockEnabled: false });
}

export function dismissLockWarning({ store }) {
  store.setState({ wasLockTurnedOff: false });
}

export async function waitUntilUnlocked({ store }) {
  if (!isContentHidden(store.getState())) {
    return;
  }
  await new Promise(resolve => {
    const unsubscribe = store.subscribe(state => {
      if (!isContentHidden(state)) {
        unsubscribe();
        resolve();
      }
    });
  });
}
