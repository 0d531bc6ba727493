import {
  markAssetDisposed,
  markAssetPresent,
  restoreAssetStatus,
} from '../../actions/inventory';
import { ROUTES } from '../../constants/routes';
import { useActionContext } from '../../hooks/useActionContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useOpenForResult } from '../../hooks/useRouteResult';
import { useDisposalDateGuard } from '../assets/useDisposalDateGuard';
import { useFlagPrompts } from '../flags/useFlagPrompts';

export function useInventoryAnswers(asset) {
  const context = useActionContext();
  const openForResult = useOpenForResult();
  const runAction = useActionRunner();
  const confirmStatusChange = useDisposalDateGuard();
  const { reviewStatusFlags } = useFlagPrompts();

  const handlePresent = () =>
    runAction(async () => {
      if (await confirmStatusChange([asset.id], 'in_use')) {
        markAssetPresent(context, asset.id);
        await reviewStatusFlags([asset.id], 'in_use');
      }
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
