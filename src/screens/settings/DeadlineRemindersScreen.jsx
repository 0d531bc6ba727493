import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import BarHeader from '../../components/layout/BarHeader';
import ListContent from '../../components/layout/ListContent';
import ScreenFrame from '../../components/layout/ScreenFrame';
import { ROUTES } from '../../constants/routes';
import { listNotices } from '../../database/notices';
import { sortNoticesForDisplay } from '../../domain/noticeOrder';
import { useIsPaid, useToday } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useUpcomingReminders } from '../../hooks/useUpcomingReminders';
import NoticeReminderGroup from './NoticeReminderGroup';
import NotificationBanner from './NotificationBanner';

const DeadlineRemindersScreen = ({ navigation }) => {
  const isPaid = useIsPaid();
  const today = useToday();
  const reminders = useUpcomingReminders();
  const groups = sortNoticesForDisplay(useDatabaseQuery(listNotices))
    .map(notice => ({
      notice,
      reminders: reminders.filter(({ noticeId }) => noticeId === notice.id),
    }))
    .filter(
      group =>
        group.reminders.length > 0 ||
        (group.notice.status === 'open' &&
          group.notice.appealDeadline >= today),
    );

  const upgradeRow = (
    <View style={styles.footer}>
      <RowGroup>
        <LinkRow
          isPaidFeature
          icon="bell-ring-outline"
          title="More reminders"
          subtitle="30, 14 and 7 days before, on the day, and yearly"
          onPress={() => navigation.navigate(ROUTES.paywall)}
        />
      </RowGroup>
    </View>
  );

  return (
    <ScreenFrame header={<BarHeader title="Reminders" />}>
      <ListContent
        data={groups}
        keyExtractor={group => group.notice.id}
        renderItem={({ item: group }) => <NoticeReminderGroup {...group} />}
        initialNumToRender={3}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={NotificationBanner}
        ListFooterComponent={isPaid ? null : upgradeRow}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon="bell-outline"
            title="No reminders scheduled"
            message="They are set for you when an open notice has a deadline ahead."
          >
            <ActionButton
              label="Go to notices"
              onPress={() =>
                navigation.popTo(ROUTES.mainTabs, { screen: ROUTES.noticesTab })
              }
            />
          </EmptyPlaceholder>
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  header: { marginBottom: 6 },
  footer: { marginTop: 12 },
});

export default DeadlineRemindersScreen;
