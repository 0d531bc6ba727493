import { useNavigation } from '@react-navigation/native';
import { isFeatureAvailable } from '../actions/featureAccess';
import { ROUTES } from '../constants/routes';
import { useActionContext } from './useActionContext';
import { useActionRunner } from './useActionRunner';
import { useOpenForResult } from './useRouteResult';

export function useFeatureGate() {
  const context = useActionContext();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const openForResult = useOpenForResult();

  /** Opens the paywall when feature needs it, and resolves to whether feature is then available. */
  const requestFeature = async feature => {
    if (isFeatureAvailable(context, feature)) {
      return true;
    }
    await openForResult(ROUTES.paywall, { feature });
    return isFeatureAvailable(context, feature);
  };

  const openGatedRoute = (feature, routeName, params) =>
    runAction(async () => {
      if (await requestFeature(feature)) {
        navigation.navigate(routeName, params);
      }
    });

  return { requestFeature, openGatedRoute };
}
