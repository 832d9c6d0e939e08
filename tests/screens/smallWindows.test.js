import { fireEvent, screen } from '@testing-library/react-native';
import CameraNotice from '../../src/components/camera/CameraNotice';
import ScannerOverlay from '../../src/components/camera/ScannerOverlay';
import { AppIcon } from '../../src/components/common';
import { RouteName } from '../../src/config/routeNames';
import { createTaskDevice, runTimer, TASK_ID } from '../support/createTaskDevice';
import { pressButton, renderApp } from '../support/renderApp';
import { renderWithTheme } from '../support/renderWithTheme';
import { DEFAULT_WINDOW, resizeWindow } from '../support/windowSize';

function emitLayout(element, height) {
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

afterEach(() => resizeWindow(DEFAULT_WINDOW));

test('large text shortens the title in the completion toast', async () => {
    await resizeWindow({ width: 320, height: 568, fontScale: 1.5 });
    const device = await createTaskDevice({
        description: 'Replace the drive-end bearing and seal',
    });
    await runTimer(device, 25);
    await renderApp(device, RouteName.TASK_DETAIL, { taskId: TASK_ID });

    await pressButton('Complete');

    expect(screen.getByText('“Replace the drive-end b…” moved to Summary')).toBeOnTheScreen();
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
