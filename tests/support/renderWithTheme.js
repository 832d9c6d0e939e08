import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '../../src/components/common';
import { ServicesContext } from '../../src/context/ServicesContext';
import { ThemeProvider } from '../../src/theme';

/** Renders `element` inside the providers that the component kit needs. */
export function renderWithTheme(element, { colorScheme = 'light', services = {} } = {}) {
    const Providers = ({ children }) => (
        <SafeAreaProvider>
            <ServicesContext value={services}>
                <ThemeProvider colorScheme={colorScheme}>
                    <OverlayHost>{children}</OverlayHost>
                </ThemeProvider>
            </ServicesContext>
        </SafeAreaProvider>
    );
    return render(element, { wrapper: Providers });
}
