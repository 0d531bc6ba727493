import { ROUTES } from '../../constants/routes';
import { useFeatureGate } from '../../hooks/useFeatureGate';

/** Returns openNewAssetForm(defaults), which opens the paywall first at the free limit. */
export function useOpenNewAssetForm() {
  const { openGatedRoute } = useFeatureGate();
  return defaults => openGatedRoute('addAsset', ROUTES.assetForm, { defaults });
}
