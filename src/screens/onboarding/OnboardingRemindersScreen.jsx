import { promptForNotifications } from '../../actions/reminders';
import { updateSettings } from '../../actions/settings';
import ActionButton from '../../components/ActionButton';
import GradientScreen from '../../components/layout/GradientScreen';
import IllustratedMessage from '../../components/layout/IllustratedMessage';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';

const OnboardingRemindersScreen = ({ route }) => {
  const context = useActionContext();
  const runAction = useActionRunner();

  const handleFinish = () =>
    runAction(() =>
      updateSettings(context, {
        defaultState: route.params.stateCode,
        onboarded: true,
      }),
    );

  const handleAllow = async () => {
    await promptForNotifications(context);
    await handleFinish();
  };

  const footer = (
    <>
      <ActionButton
        variant="inverse"
        label="Allow notifications"
        onPress={handleAllow}
      />
      <ActionButton
        variant="inversePlain"
        label="Not now"
        onPress={handleFinish}
      />
    </>
  );

  return (
    <GradientScreen footer={footer}>
      <IllustratedMessage
        icon="bell-ring-outline"
        title="Get a reminder before the deadline"
        message="Appeal windows are short. Reminders arrive at 9:00 AM and show only the year and the date, never your figures."
      />
    </GradientScreen>
  );
};

export default OnboardingRemindersScreen;
