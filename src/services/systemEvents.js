import { AppState, BackHandler, Linking } from 'react-native';

function subscribeToEvent(eventSource, eventName, listener) {
  const subscription = eventSource.addEventListener(eventName, listener);
  return () => subscription.remove();
}

export const appState = {
  getCurrentState: () => AppState.currentState,
  subscribeToChange: listener => subscribeToEvent(AppState, 'change', listener),
};

export const backHandler = {
  subscribeToPress: handler =>
    subscribeToEvent(BackHandler, 'hardwareBackPress', handler),
};

export const linking = {
  /** Each subscription also receives the URL that launched the app, if any. */
  subscribeToUrl(listener) {
    let isSubscribed = true;
    Linking.getInitialURL().then(url => {
      if (url && isSubscribed) {
        listener(url);
      }
    });
    const unsubscribe = subscribeToEvent(Linking, 'url', ({ url }) =>
      listener(url),
    );
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  },
};
