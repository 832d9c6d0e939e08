import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { buildTask, SAM, TEST_TIME } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { DEFAULT_WINDOW, resizeWindow, TABLET_LANDSCAPE } from '../support/windowSize';

const task = buildTask();
const completedTask = buildTask({ status: TaskStatus.COMPLETED, completedAt: TEST_TIME });

let device;

beforeEach(async () => {
    device = await createTestServices({ tasks: [task, completedTask] });
});

describe('tabs', () => {
    test('select the pressed tab', async () => {
        await renderApp(device);

        await pressButton('Queue', 'tab');

        expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Queue');
    });

    test('keep their screens mounted when a rotation turns the bar into the rail', async () => {
        await renderApp(device);
        const titleElement = screen.getByText(task.description);

        await resizeWindow(TABLET_LANDSCAPE);
        await resizeWindow(DEFAULT_WINDOW);

        expect(titleElement).toBeOnTheScreen();
    });

    test('count the completed tasks on Summary', async () => {
        await renderApp(device);

        expect(screen.getByRole('tab', { name: 'Summary' })).toHaveAccessibilityValue({
            text: '1 to upload',
        });
    });
});

describe('a pressed notification', () => {
    function pressNotification(data) {
        return runAndSettle(() =>
            device.localNotifications.pressNotification({ data: { userId: SAM.id, ...data } })
        );
    }

    test('opens its task once, over the open screen', async () => {
        const { navigationRef } = await renderApp(device, RouteName.SETTINGS);

        await pressNotification({ taskId: task.id });
        await pressNotification({ taskId: task.id });

        expect(navigationRef.getRootState().routes).toMatchObject([
            { name: RouteName.MAIN_TABS },
            { name: RouteName.SETTINGS },
            { name: RouteName.TASK_DETAIL, params: { taskId: task.id } },
        ]);
    });

    test('opens Home for a summary', async () => {
        await renderApp(device);
        await pressButton('Queue', 'tab');
        await pressButton('Settings');

        await pressNotification({});

        expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    });
});
