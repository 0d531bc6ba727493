import { StyleSheet, View } from 'react-native';
import GroupHeading from '../../components/GroupHeading';
import IconButton from '../../components/IconButton';
import ListContent from '../../components/layout/ListContent';
import ScreenFrame from '../../components/layout/ScreenFrame';
import TitleHeader from '../../components/layout/TitleHeader';
import { ROUTES } from '../../constants/routes';
import { listNoticesWithCounts } from '../../database/notices';
import { sortNoticesForDisplay } from '../../domain/noticeOrder';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import FirstNoticePlaceholder from './FirstNoticePlaceholder';
import NoticeCard from './NoticeCard';

const NoticeListScreen = ({ navigation }) => {
  const notices = sortNoticesForDisplay(
    useDatabaseQuery(listNoticesWithCounts),
  );
  const { openGatedRoute } = useFeatureGate();
  const openCount = notices.filter(notice => notice.status === 'open').length;

  const header = (
    <TitleHeader
      title="Notices"
      subtitle={
        notices.length > 0
          ? `${openCount} open of ${notices.length}`
          : 'By tax year'
      }
      action={
        <IconButton
          isInverse
          icon="plus"
          label="Add notice"
          onPress={() => openGatedRoute('addNotice', ROUTES.noticeForm)}
        />
      }
    />
  );

  const renderNotice = ({ item: notice, index }) => (
    <View style={styles.item}>
      {notice.taxYear !== notices[index - 1]?.taxYear && (
        <GroupHeading isMinor title={notice.taxYear} />
      )}
      <NoticeCard
        notice={notice}
        onPress={() =>
          navigation.navigate(ROUTES.noticeDetail, { noticeId: notice.id })
        }
      />
    </View>
  );

  return (
    <ScreenFrame header={header}>
      <ListContent
        data={notices}
        renderItem={renderNotice}
        ListEmptyComponent={<FirstNoticePlaceholder title="No notices yet" />}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  item: { gap: 10 },
});

export default NoticeListScreen;
