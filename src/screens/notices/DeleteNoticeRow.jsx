import { useNavigation } from '@react-navigation/native';
import { deleteNotice } from '../../actions/notices';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import { countFlags } from '../../database/flags';
import { formatAccount } from '../../domain/noticeLabels';
import { formatCount, joinDetails } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';

function describeDeletion(flagCount, assetCount) {
  const effects = [
    flagCount > 0 && `deletes ${formatCount(flagCount, 'flag')}`,
    assetCount > 0 &&
      `unlinks ${formatCount(assetCount, 'asset')}. Assets stay in your list`,
  ].filter(Boolean);
  return effects.length > 0
    ? `This ${effects.join(' and ')}.`
    : 'It has no flags or linked assets.';
}

const DeleteNoticeRow = ({ notice, assetCount }) => {
  const context = useActionContext();
  const navigation = useNavigation();
  const confirmAndDelete = useDeleteConfirmation();
  const flagCount = useDatabaseQuery(countFlags, { noticeId: notice.id });

  const handleDelete = () =>
    confirmAndDelete({
      title: `Delete the ${notice.taxYear} notice?`,
      subtitle: joinDetails(notice.fieldOffice, formatAccount(notice)),
      message: `${describeDeletion(flagCount, assetCount)} This cannot be undone.`,
      successMessage: 'Notice deleted',
      onDelete: () => {
        deleteNotice(context, notice.id);
        navigation.goBack();
      },
    });

  return (
    <RowGroup>
      <LinkRow
        icon="trash-can-outline"
        tone="danger"
        title="Delete notice"
        onPress={handleDelete}
      />
    </RowGroup>
  );
};

export default DeleteNoticeRow;
