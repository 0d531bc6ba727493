import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useActionContext } from './useActionContext';

/** A covered screen is notified when it is focused again, so a save updates one screen. */
function useDatabaseRevision() {
  const { store } = useActionContext();
  const navigation = useNavigation();
  const subscribeToRevision = useCallback(
    onChange => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(
    subscribeToRevision,
    () => store.getState().databaseRevision,
  );
}

/**
 * Returns query(database, ...args), and runs it again when a record or the
 * JSON value of args changes. query must be a module-level function.
 */
export function useDatabaseQuery(query, ...args) {
  const { database } = useActionContext().services;
  const revision = useDatabaseRevision();
  const argsJson = JSON.stringify(args);
  return useMemo(
    () => query(database, ...args),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- argsJson compares args by value.
    [database, query, revision, argsJson],
  );
}
