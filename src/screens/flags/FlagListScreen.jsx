import { StyleSheet } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import BarHeader from '../../components/layout/BarHeader';
import ListContent from '../../components/layout/ListContent';
import ScreenFrame from '../../components/layout/ScreenFrame';
import { ROUTES } from '../../constants/routes';
import { listFlags } from '../../database/flags';
import { getNotice } from '../../database/notices';
import { FLAG_TYPE_LABELS } from '../../domain/labels';
import { formatNoticeName } from '../../domain/noticeLabels';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import FlagRow from './FlagRow';

const renderFlag = ({ item }) => (
  <Card style={styles.card}>
    <FlagRow flag={item} />
  </Card>
);

/** route.params are the filters of listFlags. */
const FlagListScreen = ({ navigation, route }) => {
  const { noticeId, assetIds, type } = route.params;
  const notice = useDatabaseQuery(getNotice, noticeId);
  const { rows, loadMoreRows } = usePagedQuery(listFlags, route.params);

  const footer = (
    <ActionButton
      icon="flag-plus-outline"
      label="Flag dispute"
      onPress={() =>
        navigation.navigate(ROUTES.flagSheet, {
          noticeId,
          assetId: assetIds?.[0],
          type,
        })
      }
    />
  );

  return (
    <ScreenFrame
      header={
        <BarHeader
          title={FLAG_TYPE_LABELS[type] ?? 'Dispute points'}
          subtitle={notice && formatNoticeName(notice)}
        />
      }
      footer={footer}
    >
      <ListContent
        data={rows}
        renderItem={renderFlag}
        onEndReached={loadMoreRows}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon="flag-outline"
            title="Nothing flagged here"
            message="Tap Flag dispute to note what you contest."
          />
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});

export default FlagListScreen;
