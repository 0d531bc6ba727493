import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { restartInventoryCheck } from '../../actions/inventory';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import LabeledValue from '../../components/LabeledValue';
import RowGroup from '../../components/RowGroup';
import { CARD_GAP } from '../../constants/layout';
import { ROUTES } from '../../constants/routes';
import { countFlags } from '../../database/flags';
import { formatInstantAsDate } from '../../domain/calendarDate';
import { formatCount } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeedback } from '../../hooks/useFeedback';

const RESTART_DIALOG = {
  icon: 'restart',
  title: 'Start a new check?',
  message:
    'Every asset goes back to "To check". Statuses, flags and photos stay.',
  choices: [{ value: 'restart', label: 'Start' }],
};

const InventorySummary = ({
  noticeId,
  progress: { assetCount, disposedCount, lastVerifiedAt },
}) => {
  const context = useActionContext();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const { showDialog } = useFeedback();
  const flagFilters = { noticeId, type: 'ghost_asset' };
  const flagCount = useDatabaseQuery(countFlags, flagFilters);

  const handleRestart = async () => {
    if (await showDialog(RESTART_DIALOG)) {
      await runAction(() => restartInventoryCheck(context, noticeId));
    }
  };

  return (
    <View style={styles.summary}>
      <Banner
        isAlert
        icon="check-decagram-outline"
        tone="success"
        title="Check complete"
        message={`Finished on ${formatInstantAsDate(lastVerifiedAt)}.`}
      />
      <RowGroup>
        <LabeledValue
          label="Still here"
          value={formatCount(assetCount - disposedCount, 'asset')}
        />
        <LabeledValue
          label="Gone"
          value={formatCount(disposedCount, 'asset')}
          onPress={() =>
            navigation.navigate(ROUTES.assetList, {
              filters: { noticeId, status: 'disposed_ghost' },
            })
          }
        />
        <LabeledValue
          label="Flagged as ghost assets"
          value={formatCount(flagCount, 'flag')}
          onPress={() => navigation.navigate(ROUTES.flagList, flagFilters)}
        />
      </RowGroup>
      <ActionButton label="Done" onPress={() => navigation.goBack()} />
      <ActionButton
        variant="plain"
        label="Start a new check"
        onPress={handleRestart}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: CARD_GAP },
});

export default InventorySummary;
