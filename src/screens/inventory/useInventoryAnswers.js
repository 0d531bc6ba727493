import {
  markAssetDisposed,
  markAssetPresent,
  restoreAssetStatus,
} from '../../actions/inventory';
import { ROUTES } from '../../constants/routes';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useOpenForResult } from '../../hooks/useRouteResult';
import { useFlagPrompts } from '../flags/useFlagPrompts';

export function useInventoryAnswers(asset) {
  const context = useActionContext();
  const openForResult = useOpenForResult();
  const runAction = useActionRunner();
  const { offerGhostFlagDeletion } = useFlagPrompts();

  const handlePresent = () =>
    runAction(async () => {
      markAssetPresent(context, asset.id);
      await offerGhostFlagDeletion([asset.id]);
    });

  const handleDisposed = () =>
    runAction(async () => {
      markAssetDisposed(context, asset.id);
      const result = await openForResult(ROUTES.disposalSheet, {
        assetId: asset.id,
      });
      if (result === 'undo') {
        restoreAssetStatus(context, asset);
      }
    });

  return { handlePresent, handleDisposed };
}
