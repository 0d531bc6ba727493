import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ROUTES, WIDGET_URL } from '../constants/routes';
import {
  useActionContext,
  useAppStore,
  useSetting,
} from '../hooks/useActionContext';
import { useFeedback } from '../hooks/useFeedback';
import { isContentHidden } from '../store';

/** Opens the destination of a tapped reminder or widget, once the app is unlocked. */
export function useExternalLinks(navigationRef, isNavigationReady) {
  const { notifications, linking } = useActionContext().services;
  const { dismissDialog } = useFeedback();
  const isHidden = useAppStore(isContentHidden);
  const onboarded = useSetting('onboarded');
  const [pendingAction, setPendingAction] = useState(null);

  useEffect(
    () =>
      notifications.subscribeToPress(noticeId =>
        setPendingAction(
          CommonActions.navigate(ROUTES.noticeDetail, { noticeId }),
        ),
      ),
    [notifications],
  );

  useEffect(
    () =>
      linking.subscribeToUrl(url => {
        if (url === WIDGET_URL) {
          setPendingAction(
            StackActions.popTo(ROUTES.mainTabs, {
              screen: ROUTES.dashboardTab,
            }),
          );
        }
      }),
    [linking],
  );

  useEffect(() => {
    if (!pendingAction || !isNavigationReady || isHidden) {
      return undefined;
    }
    dismissDialog();
    // The timer lets a form that awaited the dialog close itself first.
    const timer = setTimeout(() => {
      setPendingAction(null);
      if (onboarded) {
        navigationRef.dispatch(pendingAction);
      }
    });
    return () => clearTimeout(timer);
  }, [
    pendingAction,
    isNavigationReady,
    isHidden,
    onboarded,
    dismissDialog,
    navigationRef,
  ]);

  return { hasPendingLink: pendingAction !== null };
}
