import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ServicesProvider from './context/ServicesProvider';
import RootNavigator from './navigation/RootNavigator';
import ErrorBoundary from './screens/launch/ErrorBoundary';
import { ThemeProvider } from './theme';

/** `services` is the result of createServices. `navigationRef` is optional. */
const App = ({ services, navigationRef }) => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
            <ThemeProvider colorScheme="system">
                <ErrorBoundary>
                    <RootNavigator navigationRef={navigationRef} />
                </ErrorBoundary>
            </ThemeProvider>
        </ServicesProvider>
    </SafeAreaProvider>
);

export default App;
