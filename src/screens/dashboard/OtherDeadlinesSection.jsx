import { useNavigation } from '@react-navigation/native';
import GroupHeading from '../../components/GroupHeading';
import RowGroup from '../../components/RowGroup';
import TouchTarget from '../../components/TouchTarget';
import { ROUTES } from '../../constants/routes';
import { formatNoticeName } from '../../domain/noticeLabels';
import NoticeHeadline from '../notices/NoticeHeadline';
import { StyleSheet } from 'react-native';

const OtherDeadlinesSection = ({ notices }) => {
  const navigation = useNavigation();

  if (notices.length === 0) {
    return null;
  }
  return (
    <>
      <GroupHeading title="Other deadlines" />
      <RowGroup>
        {notices.map(notice => (
          <TouchTarget
            key={notice.id}
            onPress={() =>
              navigation.navigate(ROUTES.noticeDetail, { noticeId: notice.id })
            }
            style={styles.row}
          >
            <NoticeHeadline notice={notice} title={formatNoticeName(notice)} />
          </TouchTarget>
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});

export default OtherDeadlinesSection;
