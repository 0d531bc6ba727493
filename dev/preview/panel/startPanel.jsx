import PreviewPage from './PreviewPage';
import './frame.css';
import './panel.css';

export function startPanel(root) {
  root.render(<PreviewPage />);
}
