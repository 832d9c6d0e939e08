import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import App from './App';
import { createServices } from './createServices';

/**
 * Starts the services and registers the root component; shared by the two phone entry points. The
 * services start outside React because a background fetch runs without any component.
 */
export function launchApp(adapters) {
    const services = createServices(adapters);
    services.startApp();
    const Root = () => <App services={services} />;
    AppRegistry.registerComponent(appName, () => Root);
    return services;
}
