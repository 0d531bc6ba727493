const BACKGROUND_RENDER_MS = 200;

/** Backgrounds the app, advances the clock by durationMs and foregrounds it. */
export async function sendToBackground({ appState, clock }, durationMs) {
  appState.setState('background');
  await new Promise(resolve => setTimeout(resolve, BACKGROUND_RENDER_MS));
  clock.advanceTime(durationMs);
  appState.setState('active');
}
