import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ThemeProvider, THEMES, useStyles } from './index';

const createTextStyles = ({ colors }) => ({ text: { color: colors.textPrimary } });

const StyledText = ({ createStyles = createTextStyles }) => (
    <Text style={useStyles(createStyles).text}>Pump</Text>
);

test('a nested provider overrides the color scheme', () => {
    render(
        <ThemeProvider colorScheme="light">
            <ThemeProvider colorScheme="dark">
                <StyledText />
            </ThemeProvider>
        </ThemeProvider>
    );

    expect(screen.getByText('Pump')).toHaveStyle({ color: THEMES.dark.colors.textPrimary });
});

test('useStyles creates one style sheet per theme', () => {
    const createStyles = jest.fn(createTextStyles);
    const text = <StyledText createStyles={createStyles} />;

    render(
        <ThemeProvider colorScheme="light">
            {text}
            {text}
            <ThemeProvider colorScheme="dark">{text}</ThemeProvider>
        </ThemeProvider>
    );

    expect(createStyles.mock.calls).toEqual([[THEMES.light], [THEMES.dark]]);
});
