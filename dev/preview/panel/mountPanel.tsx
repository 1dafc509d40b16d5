import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage';
import './panel.css';

export function mountPanel(rootElement: HTMLElement): void {
  createRoot(rootElement).render(<PreviewPage />);
}
