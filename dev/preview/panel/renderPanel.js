import { createRoot } from 'react-dom/client';
import PanelPage from './PanelPage.js';
import './panel.css';

export function renderPanel() {
    createRoot(document.getElementById('root')).render(<PanelPage />);
}
