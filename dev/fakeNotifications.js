import { createBufferedEmitter } from '../src/services/createBufferedEmitter';

export function createFakeNotifications({ clock }) {
  const notificationsById = new Map();
  const pressEmitter = createBufferedEmitter();
  let permission = 'granted';
  let promptResult = 'granted';

  return {
    getPermission: async () => permission,

    async requestPermission() {
      if (permission === 'undetermined') {
        permission = promptResult;
      }
      return permission;
    },

    listScheduledIds: async () => [...notificationsById.keys()],

    async scheduleNotification(notification) {
      // Notifee rejects a past timestamp too.
      if (notification.timestamp <= clock.getNow().getTime()) {
        throw new Error(
          `timestamp must be in the future, received ${notification.timestamp}`,
        );
      }
      notificationsById.set(notification.id, notification);
    },

    async cancelNotification(id) {
      notificationsById.delete(id);
    },

    cancelAllNotifications: async () => notificationsById.clear(),
    subscribeToPress: pressEmitter.addListener,

    // Controls
    emitPress: pressEmitter.emitValue,

    listScheduled: () =>
      [...notificationsById.values()].sort(
        (first, second) => first.timestamp - second.timestamp,
      ),

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    /** Sets what requestPermission() turns an 'undetermined' permission into. */
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
  };
}
