import { useNavigation } from '@react-navigation/native';
import { deleteFlags } from '../../actions/flags';
import { markAssetDisposed, markAssetPresent } from '../../actions/inventory';
import { FLAG_TYPE_APPEARANCE } from '../../constants/appearance';
import { ROUTES } from '../../constants/routes';
import { listFlags } from '../../database/flags';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useFeedback } from '../../hooks/useFeedback';

const GHOST_FLAG_DIALOG = {
  ...FLAG_TYPE_APPEARANCE.ghost_asset,
  title: 'Delete its ghost asset flag?',
  message: 'This asset is here, but a flag still says that it is gone.',
  choices: [{ value: 'delete', label: 'Delete flag', variant: 'danger' }],
  cancelLabel: 'Keep flag',
};

export function useInventoryAnswers({ id: assetId, name }) {
  const context = useActionContext();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const { showDialog, showToast } = useFeedback();

  const handlePresent = () =>
    runAction(async () => {
      markAssetPresent(context, assetId);
      const ghostFlags = listFlags(context.services.database, {
        assetIds: [assetId],
        type: 'ghost_asset',
      });
      if (
        ghostFlags.length > 0 &&
        (await showDialog({ ...GHOST_FLAG_DIALOG, subtitle: name }))
      ) {
        deleteFlags(
          context,
          ghostFlags.map(flag => flag.id),
        );
        showToast('Flag deleted');
      }
    });

  const handleDisposed = async () => {
    if (await runAction(() => markAssetDisposed(context, assetId))) {
      navigation.navigate(ROUTES.disposalSheet, { assetId });
    }
  };

  return { handlePresent, handleDisposed };
}
