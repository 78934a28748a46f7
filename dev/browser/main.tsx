import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { ControlPanel } from '../controls/ControlPanel';
import { previewDriver } from '../controls/previewDriver';
import { createPreviewServices } from '../createPreviewServices';
import { loadFonts } from './loadFonts';
import { simulateTextScale } from './simulateTextScale';

const services = createPreviewServices();
window.preview = previewDriver;
simulateTextScale();
await loadFonts();

createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);

// index.html frames this page and holds the panel. Opened on its own, this page has no panel.
const panelElement = window.parent.document.getElementById('controls');
if (panelElement) {
  createRoot(panelElement).render(<ControlPanel />);
}
