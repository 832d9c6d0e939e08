import { fireEvent, screen } from '@testing-library/react-native';
import CameraNotice from '../../src/components/camera/CameraNotice';
import ScannerOverlay from '../../src/components/camera/ScannerOverlay';
import { AppIcon, FloatingButton } from '../../src/components/common';
import { RouteName } from '../../src/config/routeNames';
import { MANAGER } from '../support/builders';
import { createTaskDevice, runTimer, TASK_ID } from '../support/createTaskDevice';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp } from '../support/renderApp';
import { renderWithTheme } from '../support/renderWithTheme';
import { DEFAULT_WINDOW, resizeWindow } from '../support/windowSize';

function emitLayout(element, height) {
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

afterEach(() => resizeWindow(DEFAULT_WINDOW));

test('with large text the completion toast omits the task title', async () => {
    await resizeWindow({ width: 320, height: 568, fontScale: 1.5 });
    const device = await createTaskDevice({
        description: 'Replace the drive-end bearing and seal',
    });
    await runTimer(device, 25);
    await renderApp(device, RouteName.TASK_DETAIL, { taskId: TASK_ID });

    await pressButton('Complete');

    expect(screen.getByText('Task moved to Summary')).toBeOnTheScreen();
});

test('a card in a window 320 dp wide shows its sync state once', async () => {
    await resizeWindow({ width: 320, height: 568, fontScale: 1 });
    await renderApp(await createTaskDevice());

    await pressButton('Start timer for Replace drive-end bearing');

    expect(screen.getAllByText('Pending')).toHaveLength(1);
});

describe.each([
    { height: 568, expectedCount: 0 },
    { height: 844, expectedCount: 1 },
])("a manager's Home in a window $height dp high", ({ height, expectedCount }) => {
    beforeEach(async () => {
        await resizeWindow({ width: 390, height, fontScale: 1 });
        await renderApp(await createTestServices({ user: MANAGER }));
    });

    test(`has a floating button count of ${expectedCount}`, () => {
        expect(screen.UNSAFE_queryAllByType(FloatingButton)).toHaveLength(expectedCount);
    });

    test('opens New task in 1 tap', async () => {
        await pressButton('New task');

        expect(screen.getByRole('heading', { name: 'New task' })).toBeOnTheScreen();
    });
});

test('the scanner hides a frame that is 40 dp high', () => {
    renderWithTheme(<ScannerOverlay hint="Scan a part" frameShape="square" />);

    emitLayout(screen.getByTestId('scanner-frame'), 40);

    expect(screen.getByTestId('scanner-frame')).not.toBeVisible();
});

test.each([
    [120, 0],
    [400, 1],
])('a camera notice that is %d dp high has an icon count of %d', (height, expectedCount) => {
    renderWithTheme(<CameraNotice title="No camera available" />);

    emitLayout(screen.getByText('No camera available'), height);

    expect(screen.UNSAFE_queryAllByType(AppIcon)).toHaveLength(expectedCount);
});
