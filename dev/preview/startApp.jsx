import { GestureHandlerRootView } from 'react-native-gesture-handler';
import App from '../../App';
import { getRequestedScenario } from './scenarios';
import { seedRecords, seedScenario } from './seedScenario';
import { openBrowserStorage } from './services/browserStorage';
import { createPreviewServices } from './services/createPreviewServices';
import {
  createSnapshot,
  observeWrites,
  restoreSnapshot,
} from './services/persistence';
import './app.css';

/** Runs the app in the whole window. Each scenario keeps its own saved data. */
export async function startApp(root) {
  const scenario = getRequestedScenario();
  const services = await createPreviewServices();
  const storage = await openBrowserStorage(`appealbinder-${scenario.id}`);
  let launchCount = 0;

  async function saveSnapshot() {
    await storage.replaceEntries(await createSnapshot(services));
  }

  function launchApp() {
    launchCount += 1;
    root.render(
      <GestureHandlerRootView key={launchCount}>
        <App services={services} />
      </GestureHandlerRootView>,
    );
  }

  async function resetScenario() {
    root.unmount();
    await storage.replaceEntries(new Map());
    window.location.reload();
  }

  if (storage.getEntries().size > 0) {
    await restoreSnapshot(services, storage.getEntries());
  } else {
    await seedScenario(services, scenario);
    await saveSnapshot();
  }
  observeWrites(services, saveSnapshot);

  const searchParams = new URLSearchParams(window.location.search);
  document.body.classList.toggle('system-bars', searchParams.has('systemBars'));
  launchApp();

  // The control panel and Playwright drive the app through these two globals.
  window.services = services;
  window.preview = {
    launchApp,
    resetScenario,
    seedRecords: records => seedRecords(services, records),
  };
}
