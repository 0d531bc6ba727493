import { useNavigation } from '@react-navigation/native';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import { ROUTES } from '../../constants/routes';
import { getInventoryProgress } from '../../database/inventory';
import { formatInteger } from '../../domain/money';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import { useOpenForResult } from '../../hooks/useRouteResult';

const NoticeToolSection = ({ notice }) => {
  const noticeId = notice.id;

  const navigation = useNavigation();
  const openForResult = useOpenForResult();
  const { requestFeature } = useFeatureGate();
  const { assetCount, verifiedCount } = useDatabaseQuery(
    getInventoryProgress,
    noticeId,
  );

  const handleStartNextYear = async () => {
    if (!(await requestFeature('nextYear'))) {
      return;
    }
    const newNoticeId = await openForResult(ROUTES.noticeForm, {
      sourceNoticeId: noticeId,
    });
    // The two notices look alike, so staying here would invite edits to the old year.
    if (newNoticeId) {
      navigation.push(ROUTES.noticeDetail, { noticeId: newNoticeId });
    }
  };

  return (
    <RowGroup>
      <LinkRow
        icon="clipboard-check-outline"
        title="Inventory check"
        subtitle={
          verifiedCount > 0
            ? `${formatInteger(verifiedCount)} of ${formatInteger(assetCount)} checked`
            : 'Walk the floor and mark what is gone'
        }
        onPress={() => navigation.navigate(ROUTES.inventoryCheck, { noticeId })}
      />
      <LinkRow
        isPaidFeature
        icon="calendar-arrow-right"
        title="Start next year"
        subtitle={`Copy the assets to a ${notice.taxYear + 1} notice`}
        onPress={handleStartNextYear}
      />
    </RowGroup>
  );
};

export default NoticeToolSection;
