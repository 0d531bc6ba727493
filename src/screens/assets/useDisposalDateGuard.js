import { countDisposalDates } from '../../database/assetTotals';
import { formatCount } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useFeedback } from '../../hooks/useFeedback';

/** Returns confirmStatusChange(assetIds, status), which asks before a status clears a disposalDate. */
export function useDisposalDateGuard() {
  const { database } = useActionContext().services;
  const { showDialog } = useFeedback();

  return async function confirmStatusChange(assetIds, status) {
    const dateCount =
      status === 'disposed_ghost' ? 0 : countDisposalDates(database, assetIds);
    if (dateCount === 0) {
      return true;
    }
    const choice = await showDialog({
      icon: 'calendar-remove-outline',
      tone: 'warning',
      title: `Clear ${formatCount(dateCount, 'disposal date')}?`,
      message: 'Only a disposed/ghost asset has a disposal date.',
      choices: [{ value: 'clear', label: 'Change status' }],
    });
    return choice === 'clear';
  };
}
