import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import { ROUTES } from '../../constants/routes';
import { useOpenNewAssetForm } from '../assets/useOpenNewAssetForm';
import FigurePair from '../notices/FigurePair';
import StatusChart from './StatusChart';

const SummaryCard = ({ notice, totals }) => {
  const navigation = useNavigation();
  const openNewAssetForm = useOpenNewAssetForm();
  const noticeId = notice.id;

  return (
    <Card>
      <FigurePair notice={notice} totals={totals} />
      {totals.assetCount > 0 ? (
        <StatusChart
          countByStatus={totals.countByStatus}
          onStatusPress={status =>
            navigation.navigate(ROUTES.assetList, {
              filters: { noticeId, status },
            })
          }
        />
      ) : (
        <ActionButton
          isCompact
          variant="tinted"
          icon="plus"
          label="Add an asset to this notice"
          onPress={() => openNewAssetForm({ noticeId })}
        />
      )}
    </Card>
  );
};

export default SummaryCard;
