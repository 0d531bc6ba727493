import { createBufferedEmitter } from '../src/services/createBufferedEmitter';

function addSubscriber(subscribers, subscriber) {
  subscribers.add(subscriber);
  return () => {
    subscribers.delete(subscriber);
  };
}

export function createFakeAppState() {
  const listeners = new Set();
  let currentState = 'active';

  return {
    getCurrentState: () => currentState,
    subscribeToChange: listener => addSubscriber(listeners, listener),

    // Controls
    setState(nextState) {
      currentState = nextState;
      [...listeners].forEach(listener => listener(nextState));
    },
  };
}

export function createFakeLinking() {
  const urlEmitter = createBufferedEmitter();

  return {
    subscribeToUrl: urlEmitter.addListener,

    // Controls
    /** A URL emitted before the first subscription acts as the launch URL. */
    emitUrl: urlEmitter.emitValue,
  };
}

export function createFakeBackHandler() {
  const handlers = new Set();

  return {
    subscribeToPress: handler => addSubscriber(handlers, handler),

    // Controls
    /** Calls the newest handler first. Returns whether one consumed the press. */
    emitPress: () => [...handlers].reverse().some(handler => handler()),
  };
}
