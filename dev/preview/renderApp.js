import { createNavigationContainerRef } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import App from '../../src/App.js';
import { createServices } from '../../src/createServices.js';
import { EMULATOR_PORTS } from '../devConfig.js';
import { blockRequestsWhileOffline } from './adapters/connectivity.js';
import { createPreviewAdapters } from './adapters/createPreviewAdapters.js';
import { createPreviewControl } from './createPreviewControl.js';
import { eraseStaleDeviceData } from './deviceData.js';
import SystemUi from './systemUi/SystemUi.js';
import './app.css';

// Loaded before the first layout: a phone has its fonts from the start, and when it is offline.
const FONTS = [
    '400 1em Roboto',
    '500 1em Roboto',
    '600 1em Roboto',
    '700 1em Roboto',
    '1em MaterialDesignIcons',
];

export async function renderApp() {
    await Promise.all([eraseStaleDeviceData(), ...FONTS.map((font) => document.fonts.load(font))]);
    blockRequestsWhileOffline(Object.values(EMULATOR_PORTS));

    const adapters = createPreviewAdapters();
    const services = createServices(adapters);
    const navigationRef = createNavigationContainerRef();
    const startup = services.startApp();
    createRoot(document.getElementById('root')).render(
        <App services={services} navigationRef={navigationRef} />
    );
    createRoot(document.getElementById('system-ui')).render(<SystemUi />);

    await startup;
    window.previewControl = createPreviewControl({ adapters, services, navigationRef });
}
