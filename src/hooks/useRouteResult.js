import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { createId } from '../utils/createId';
import { useCloseScreen } from './useCloseScreen';

// Route params must be serializable, so they carry only a key to this map.
const resolversByRequestId = new Map();

/**
 * Returns openForResult(routeName, params). It resolves when that route is
 * removed: to the value given to closeWithResult, or to undefined on dismissal.
 */
export function useOpenForResult() {
  const navigation = useNavigation();

  return function openForResult(routeName, params) {
    Keyboard.dismiss();
    return new Promise(resolve => {
      const requestId = createId();
      resolversByRequestId.set(requestId, resolve);
      navigation.navigate(routeName, { ...params, requestId });
    });
  };
}

/** Returns closeWithResult(result), for a route that openForResult opens. */
export function useCloseWithResult() {
  const closeScreen = useCloseScreen();
  const requestId = useRoute().params?.requestId;
  const resultRef = useRef();

  useEffect(
    () => () => {
      resolversByRequestId.get(requestId)?.(resultRef.current);
      resolversByRequestId.delete(requestId);
    },
    [requestId],
  );

  return function closeWithResult(result) {
    resultRef.current = result;
    closeScreen();
  };
}
