import { StyleSheet } from 'react-native';
import { version } from '../../../app.json';
import { updateSettings } from '../../actions/settings';
import AppText from '../../components/AppText';
import GroupHeading from '../../components/GroupHeading';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import TitleHeader from '../../components/layout/TitleHeader';
import { ROUTES } from '../../constants/routes';
import { formatReminderTime } from '../../domain/reminderSchedule';
import { getStateReference } from '../../domain/stateReferences';
import {
  useActionContext,
  useAppStore,
  useToday,
} from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useOpenForResult } from '../../hooks/useRouteResult';
import { useUpcomingReminders } from '../../hooks/useUpcomingReminders';
import { describePlan } from '../paywall/paywallText';
import AppLockRow from './AppLockRow';
import { INFO_PAGES } from './infoPages';

const SettingsHomeScreen = ({ navigation }) => {
  const context = useActionContext();
  const runAction = useActionRunner();
  const openForResult = useOpenForResult();
  const today = useToday();
  const settings = useAppStore(state => state.settings);
  const enabledReminders = useUpcomingReminders().filter(
    reminder => reminder.enabled,
  );
  const [nextReminder] = enabledReminders;
  const plan = describePlan(settings);

  const handlePickState = async () => {
    const defaultState = await openForResult(ROUTES.statePickerSheet, {
      selectedCode: settings.defaultState,
    });
    if (defaultState) {
      await runAction(
        () => updateSettings(context, { defaultState }),
        'Default state saved',
      );
    }
  };

  return (
    <ScreenFrame
      header={
        <TitleHeader
          isOverlapped
          title="Settings"
          subtitle="Everything stays on this phone"
        />
      }
    >
      <ScrollContent overlapsHeader>
        <RowGroup>
          <LinkRow
            icon="star-four-points"
            tone="warning"
            title={plan.title}
            subtitle={plan.subtitle}
            onPress={() => navigation.navigate(ROUTES.paywall)}
          />
        </RowGroup>
        <GroupHeading isMinor title="General" />
        <RowGroup>
          <AppLockRow />
          <LinkRow
            icon="bell-outline"
            title="Reminders"
            subtitle={
              nextReminder
                ? `Next: ${formatReminderTime(nextReminder, today)}`
                : 'None scheduled'
            }
            value={nextReminder && `${enabledReminders.length} on`}
            onPress={() => navigation.navigate(ROUTES.deadlineReminders)}
          />
          <LinkRow
            icon="map-marker-outline"
            title="Default state"
            subtitle={getStateReference(settings.defaultState).name}
            onPress={handlePickState}
          />
          <LinkRow
            icon="storefront-outline"
            title="Business details"
            subtitle={settings.businessName || 'Shown on your PDFs'}
            onPress={() => navigation.navigate(ROUTES.businessProfileSheet)}
          />
        </RowGroup>
        <GroupHeading isMinor title="About" />
        <RowGroup>
          {Object.entries(INFO_PAGES).map(([pageId, { icon, title }]) => (
            <LinkRow
              key={pageId}
              icon={icon}
              tone="neutral"
              title={title}
              onPress={() => navigation.navigate(ROUTES.infoPage, { pageId })}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <LinkRow
            icon="trash-can-outline"
            tone="danger"
            title="Delete all data"
            onPress={() => navigation.navigate(ROUTES.deleteAllDataSheet)}
          />
        </RowGroup>
        <AppText variant="caption" color="textSecondary" style={styles.version}>
          AppealBinder version {version}
        </AppText>
      </ScrollContent>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});

export default SettingsHomeScreen;
