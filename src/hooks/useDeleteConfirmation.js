import { useActionRunner } from './useActionRunner';
import { useFeedback } from './useFeedback';

/**
 * Returns confirmAndDelete(options), which runs onDelete once the user agrees.
 * alternative is an optional { label, onChoose } that the dialog also offers.
 */
export function useDeleteConfirmation() {
  const { showDialog } = useFeedback();
  const runAction = useActionRunner();

  return async function confirmAndDelete({
    title,
    subtitle,
    message,
    successMessage,
    alternative,
    onDelete,
  }) {
    const choices = [{ value: 'delete', label: 'Delete', variant: 'danger' }];
    if (alternative) {
      choices.push({
        value: 'alternative',
        label: alternative.label,
        variant: 'tinted',
      });
    }
    const choice = await showDialog({
      icon: 'trash-can-outline',
      tone: 'danger',
      title,
      subtitle,
      message,
      choices,
    });
    if (choice === 'delete') {
      await runAction(onDelete, successMessage);
    } else if (choice === 'alternative') {
      await alternative.onChoose();
    }
  };
}
