import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { RouteName } from '../../src/config/routeNames';
import { createTaskDevice } from '../support/createTaskDevice';
import { createTestServices } from '../support/createTestServices';
import { buildReport } from '../support/planning';
import { pressButton, renderApp } from '../support/renderApp';
import { DEFAULT_WINDOW, resizeWindow, TABLET_LANDSCAPE } from '../support/windowSize';

/** Returns the style `property` of the nearest ancestor of `element` that sets it. */
function findAncestorStyle({ parent }, property) {
    if (parent === null) {
        return undefined;
    }
    const value = StyleSheet.flatten(parent.props.style)?.[property];
    return value ?? findAncestorStyle(parent, property);
}

async function renderInWindow(windowSize, routeName) {
    await resizeWindow(windowSize);
    return renderApp(await createTaskDevice(), routeName);
}

afterEach(() => resizeWindow(DEFAULT_WINDOW));

test.each([
    [839, 'row'],
    [840, 'column'],
])('at a width of %d dp the tabs form a %s', async (width, expectedDirection) => {
    await renderInWindow({ width });

    const { style } = screen.UNSAFE_getByProps({ role: 'tablist' }).props;
    const { flexDirection = 'column' } = StyleSheet.flatten(style);
    expect(flexDirection).toBe(expectedDirection);
});

test.each([
    [839, RouteName.TASK_DETAIL],
    [840, RouteName.HOME],
])('at a width of %d dp a card opens its task on the route %s', async (width, expectedRoute) => {
    const { navigationRef } = await renderInWindow({ width });

    await pressButton('Replace drive-end bearing');

    expect(screen.getByTestId('task-detail')).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});

test('a problem report opens beside its list on a tablet', async () => {
    await resizeWindow(TABLET_LANDSCAPE);
    const problemReports = [buildReport({ description: 'Motor is noisy' })];
    const device = await createTestServices({ problemReports });
    const { navigationRef } = await renderApp(device, RouteName.PROBLEM_REPORTS);

    await pressButton(/^Motor is noisy/);

    expect(screen.getByRole('heading', { name: 'Problem report' })).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe(RouteName.PROBLEM_REPORTS);
});

test('a form on a tablet is at most 640 dp wide', async () => {
    await renderInWindow(TABLET_LANDSCAPE, RouteName.NEW_PROBLEM_REPORT);

    expect(findAncestorStyle(screen.getByLabelText('What is wrong?'), 'maxWidth')).toBe(640);
});

test('a sheet on a tablet is at most 640 dp wide', async () => {
    await renderInWindow(TABLET_LANDSCAPE, RouteName.SETTINGS);

    await pressButton(/Appearance/);

    expect(findAncestorStyle(screen.getByRole('radio', { name: /Dark/ }), 'maxWidth')).toBe(640);
});
