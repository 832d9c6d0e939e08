// The browser entry point. `?view=app` or `?view=panel` overrides the choice made by window size,
// and `?adapters=release` or `?adapters=fake` selects the media store and push channel.
import { synchronizeSettingsAcrossDocuments, updateDeviceSettings } from './deviceSettings.js';
import './page.css';

const DESKTOP_MEDIA_QUERY = '(min-width: 1200px) and (pointer: fine)';

const parameters = new URLSearchParams(window.location.search);
const defaultView = window.matchMedia(DESKTOP_MEDIA_QUERY).matches ? 'panel' : 'app';

synchronizeSettingsAcrossDocuments();
if (parameters.has('adapters')) {
    updateDeviceSettings({ usesReleaseAdapters: parameters.get('adapters') === 'release' });
}

if ((parameters.get('view') ?? defaultView) === 'panel') {
    import('./panel/renderPanel.js').then(({ renderPanel }) => renderPanel());
} else {
    import('./renderApp.js').then(({ renderApp }) => renderApp());
}
