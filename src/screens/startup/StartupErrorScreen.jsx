import {
  deleteAllData,
  resetUnreadableSettings,
} from '../../actions/dataReset';
import { startApp } from '../../actions/startup';
import ActionButton from '../../components/ActionButton';
import GradientScreen from '../../components/layout/GradientScreen';
import IllustratedMessage from '../../components/layout/IllustratedMessage';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useFeedback } from '../../hooks/useFeedback';

const CONTENT_BY_STATUS = {
  database_unreadable: {
    title: "Couldn't open your records",
    message:
      'Nothing has been erased. Check that your phone has free storage, then try again.',
    reset: {
      action: deleteAllData,
      label: 'Start over',
      warning:
        'This erases every notice, asset and photo on this phone, and cannot be undone. Restoring a phone backup may bring your records back instead.',
      confirmLabel: 'Erase and start over',
    },
  },
  settings_unreadable: {
    title: "Couldn't read your settings",
    message:
      'Your notices and assets have not been changed. Try again, or restart your phone.',
    reset: {
      action: resetUnreadableSettings,
      label: 'Reset settings',
      warning:
        'Your notices, assets and photos stay. App lock is turned on, your business details are cleared, and you may need to restore your purchase.',
      confirmLabel: 'Reset',
    },
  },
  app_outdated: {
    title: 'Update AppealBinder',
    message:
      'Your records were saved by a newer version of the app. They have not been changed. Update the app to open them.',
  },
  deletion_failed: {
    title: "Couldn't finish deleting",
    message:
      'Some of your data is still on this phone. Try again to remove the rest.',
  },
};

const StartupErrorScreen = ({ status }) => {
  const context = useActionContext();
  const runAction = useActionRunner();
  const { showDialog } = useFeedback();
  const { title, message, reset } = CONTENT_BY_STATUS[status];

  const handleReset = async () => {
    const choice = await showDialog({
      icon: 'alert-outline',
      tone: 'danger',
      title: `${reset.label}?`,
      message: reset.warning,
      choices: [
        { value: 'reset', label: reset.confirmLabel, variant: 'danger' },
      ],
    });
    if (choice) {
      runAction(() => reset.action(context));
    }
  };

  const footer = (
    <>
      <ActionButton
        variant="inverse"
        label="Retry"
        onPress={() => startApp(context)}
      />
      {reset && (
        <ActionButton
          variant="inversePlain"
          label={reset.label}
          onPress={handleReset}
        />
      )}
    </>
  );

  return (
    <GradientScreen footer={footer}>
      <IllustratedMessage
        icon="alert-outline"
        title={title}
        message={message}
      />
    </GradientScreen>
  );
};

export default StartupErrorScreen;
