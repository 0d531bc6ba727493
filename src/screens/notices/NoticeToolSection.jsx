import { useNavigation } from '@react-navigation/native';
import { deleteNotice } from '../../actions/notices';
import GroupHeading from '../../components/GroupHeading';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import { ROUTES } from '../../constants/routes';
import { countFlags } from '../../database/flags';
import { getInventoryProgress } from '../../database/inventory';
import { formatInteger } from '../../domain/money';
import { formatCount } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import { useOpenForResult } from '../../hooks/useRouteResult';

const NoticeToolSection = ({ notice }) => {
  const noticeId = notice.id;
  const context = useActionContext();
  const navigation = useNavigation();
  const confirmAndDelete = useDeleteConfirmation();
  const openForResult = useOpenForResult();
  const { requestFeature } = useFeatureGate();
  const flagCount = useDatabaseQuery(countFlags, { noticeId });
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

  const handleDelete = () =>
    confirmAndDelete({
      title: `Delete the ${notice.taxYear} notice?`,
      message: `This deletes ${formatCount(flagCount, 'flag')} and unlinks ${formatCount(assetCount, 'asset')}. Assets stay in your list. This cannot be undone.`,
      successMessage: 'Notice deleted',
      onDelete: () => {
        deleteNotice(context, noticeId);
        navigation.goBack();
      },
    });

  return (
    <>
      <GroupHeading title="More" />
      <RowGroup>
        <LinkRow
          icon="clipboard-check-outline"
          title="Inventory check"
          subtitle={
            verifiedCount > 0
              ? `${formatInteger(verifiedCount)} of ${formatInteger(assetCount)} checked`
              : 'Walk the floor and mark what is gone'
          }
          onPress={() =>
            navigation.navigate(ROUTES.inventoryCheck, { noticeId })
          }
        />
        <LinkRow
          isPaidFeature
          icon="calendar-arrow-right"
          title="Start next year"
          subtitle={`Copy the assets to a ${notice.taxYear + 1} notice`}
          onPress={handleStartNextYear}
        />
        <LinkRow
          icon="trash-can-outline"
          tone="danger"
          title="Delete notice"
          onPress={handleDelete}
        />
      </RowGroup>
    </>
  );
};

export default NoticeToolSection;
