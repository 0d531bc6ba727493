import { syncDevice } from '../../actions/deviceSync';
import { promptForNotifications } from '../../actions/reminders';
import Banner from '../../components/Banner';
import { useActionContext, useAppStore } from '../../hooks/useActionContext';

/** Says why reminders would not arrive, if they would not. */
const NotificationBanner = () => {
  const context = useActionContext();
  const permission = useAppStore(state => state.notificationPermission);
  const hasReminderSyncFailed = useAppStore(
    state => state.hasReminderSyncFailed,
  );

  if (permission === 'denied' || permission === 'undetermined') {
    // iOS lists notifications in its settings only after the app has asked once.
    const canPrompt = permission === 'undetermined';
    return (
      <Banner
        icon="bell-off-outline"
        title="Notifications are off"
        message="You won't get deadline reminders."
        actionLabel={canPrompt ? 'Turn on' : 'Settings'}
        onAction={() =>
          canPrompt
            ? promptForNotifications(context)
            : context.services.systemSettings.openSettings()
        }
      />
    );
  }
  if (hasReminderSyncFailed) {
    return (
      <Banner
        icon="bell-alert-outline"
        title="Couldn't schedule a reminder"
        message="Your records are saved, but a reminder may not arrive."
        actionLabel="Retry"
        onAction={() => syncDevice(context)}
      />
    );
  }
  return null;
};

export default NotificationBanner;
