import { createStore } from 'zustand/vanilla';

/** Holds the state that is not a record. Records exist only in SQLite. */
export function createAppStore({ today, isAppActive }) {
  return createStore(set => ({
    // loading, ready, settings_unreadable, database_unreadable, app_outdated or deletion_failed
    startupStatus: 'loading',
    settings: null,
    today,
    isAppActive,
    isMotionReduced: false,
    isLocked: false,
    backgroundedAtMs: null,
    wasLockTurnedOff: false,
    biometryType: null,
    notificationPermission: null,
    hasReminderSyncFailed: false,
    hasWidgetSyncFailed: false,
    entitlementRevision: 0,
    databaseRevision: 0,
    incrementDatabaseRevision: () =>
      set(state => ({ databaseRevision: state.databaseRevision + 1 })),
  }));
}

/** Also true in the background, so that no frame of content precedes the lock. */
export function isContentHidden({ isLocked, settings, backgroundedAtMs }) {
  return (
    isLocked || Boolean(settings?.lockEnabled && backgroundedAtMs !== null)
  );
}
