import { createRoot } from 'react-dom/client';
import './page.css';

const MIN_PANEL_WINDOW_WIDTH = 860;

const root = createRoot(document.getElementById('root'));

// The phone frame loads this page again in a phone-sized iframe.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  import('./panel/startPanel').then(({ startPanel }) => startPanel(root));
} else {
  import('./startApp').then(({ startApp }) => startApp(root));
}
