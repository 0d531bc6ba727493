/**
 * An emitter that holds the latest value while it has no listener. A tap that
 * launches the app is reported before any component can subscribe to it.
 */
export function createBufferedEmitter() {
  const listeners = new Set();
  let bufferedValues = [];

  function emitValue(value) {
    bufferedValues = listeners.size === 0 ? [value] : [];
    listeners.forEach(listener => listener(value));
  }

  function addListener(listener) {
    listeners.add(listener);
    bufferedValues.forEach(value => emitValue(value));
    return () => {
      listeners.delete(listener);
    };
  }

  return { emitValue, addListener };
}
