import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { selectTaskCreations } from '../../src/store/selectors/taskCreations';
import {
    ALEX,
    buildAsset,
    buildTask,
    buildWorkOrder,
    DEFAULT_ASSET,
    DEFAULT_WORK_ORDER,
    MANAGER,
    SAM,
    TEST_DATE,
} from '../support/builders';
import { pressButtonTwice } from '../support/buttons';
import { createTestServices } from '../support/createTestServices';
import { buildTaskInput, refuseNextCall } from '../support/planning';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { receiveChange } from '../support/syncControls';
import { DEFAULT_WINDOW, resizeWindow, TABLET_LANDSCAPE } from '../support/windowSize';

const TITLE = 'Tighten the coupling guard';
const CONVEYOR = buildAsset({ code: 'CV-3', name: 'Infeed conveyor CV-3' });
const BELT_WORK_ORDER = buildWorkOrder({
    number: 'WO-987',
    title: 'Belt service',
    assetId: CONVEYOR.id,
});

let device;

async function createDevice({ isOnline = false, ...options } = {}) {
    device = await createTestServices({
        user: MANAGER,
        assets: [DEFAULT_ASSET, CONVEYOR],
        workOrders: [DEFAULT_WORK_ORDER, BELT_WORK_ORDER],
        tasks: [buildTask({ estimatedMinutes: 90 })],
        ...options,
    });
    device.serverService.setConnected(isOnline);
}

async function renderForm({ params = { assetId: DEFAULT_ASSET.id }, ...options } = {}) {
    await createDevice(options);
    await renderApp(device, RouteName.NEW_TASK, params);
    await typeText('Description', TITLE);
}

async function renderWorkOrder(options) {
    await createDevice({ user: SAM, isOnline: true, ...options });
    await renderApp(device, RouteName.WORK_ORDER, { workOrderId: DEFAULT_WORK_ORDER.id });
}

async function chooseAssignee(name) {
    await pressButton(/^Assign to:/);
    await pressButton(name, 'radio');
}

function getRequests() {
    return selectTaskCreations(device.getState()).map((item) => item.call.request);
}

describe("a manager's New task", () => {
    test('needs only a description and Save, offline, when it starts from an asset', async () => {
        await renderForm();

        await pressButton('Save task');

        expect(getRequests()).toMatchObject([
            { ...buildTaskInput({ dueDate: TEST_DATE }), isNewWorkOrder: true },
        ]);
        expect(screen.queryByLabelText('Description')).not.toBeOnTheScreen();
    });

    test('saves the chosen asset, priority, due date and assignee', async () => {
        await renderForm({ params: {} });
        await pressButton('Asset: Choose or scan');
        await pressButton(CONVEYOR.name);
        await pressButton('Priority: Normal');
        await runAndSettle(() => fireEvent(screen.getByTestId('picker'), 'valueChange', '0', 0));
        await pressButton('Done');
        await pressButton(/^Due date/);
        await runAndSettle(() =>
            fireEvent(screen.getByTestId('date-picker'), 'select', new Date(2027, 0, 15))
        );
        await chooseAssignee('Alex Novak');

        await pressButton('Save task');

        expect(getRequests()).toMatchObject([
            {
                assetId: CONVEYOR.id,
                priority: 'urgent',
                dueDate: '2027-01-15',
                assigneeId: ALEX.id,
            },
        ]);
    });

    test('opens the saved task from the toast', async () => {
        await renderForm();
        await pressButton('Save task');

        await pressButton('Open');

        expect(within(screen.getByTestId('task-detail')).getByText(TITLE)).toBeOnTheScreen();
    });

    test('creates one task for a double tap on Save', async () => {
        await renderForm();

        await pressButtonTwice('Save task');

        expect(getRequests()).toHaveLength(1);
    });

    test('disables an existing work order offline', async () => {
        await renderForm();

        expect(screen.getByRole('radio', { name: 'Existing' })).toBeDisabled();
        expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    });

    test('finds an existing work order by its asset', async () => {
        await renderForm({ params: {}, isOnline: true });
        await pressButton('Existing', 'radio');

        await typeText('Number, title or asset', 'cv3');

        expect(screen.getByText(BELT_WORK_ORDER.title)).toBeOnTheScreen();
        expect(screen.queryByText(DEFAULT_WORK_ORDER.title)).not.toBeOnTheScreen();
    });

    test('takes the asset of an existing work order', async () => {
        await renderForm({ params: {}, isOnline: true });
        await pressButton('Existing', 'radio');

        await pressButton('Belt service');
        await pressButton('Save task');

        expect(getRequests()).toMatchObject([
            { workOrderId: BELT_WORK_ORDER.id, isNewWorkOrder: false, assetId: CONVEYOR.id },
        ]);
    });

    test('takes the asset of the second work order when the first was a mistake', async () => {
        await renderForm({ params: {}, isOnline: true });
        await pressButton('Existing', 'radio');
        await pressButton('Pump overhaul');

        await pressButton(/WO-1042/);
        await pressButton('Belt service');

        expect(screen.getByRole('button', { name: `Asset: ${CONVEYOR.name}` })).toBeOnTheScreen();
    });

    test("keeps a scanned asset in another asset's work order", async () => {
        await renderForm({ isOnline: true });

        await pressButton('Existing', 'radio');
        await pressButton('Belt service');

        expect(screen.getByLabelText(`Asset: ${DEFAULT_ASSET.name}`)).toBeOnTheScreen();
    });

    test("does not restore an asset's draft for a work order with the same id", async () => {
        const workOrder = buildWorkOrder({ id: DEFAULT_ASSET.id });
        await renderForm({ workOrders: [DEFAULT_WORK_ORDER, workOrder] });
        screen.unmount();

        await renderApp(device, RouteName.NEW_TASK, { workOrderId: workOrder.id });

        expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
    });

    test('restores its input after the app is killed', async () => {
        await renderForm();
        screen.unmount();

        await device.restartApp();
        await renderApp(device, RouteName.NEW_TASK, { assetId: DEFAULT_ASSET.id });

        expect(screen.getByLabelText('Description')).toHaveDisplayValue(TITLE);
    });

    test.each([
        {},
        { assetId: DEFAULT_ASSET.id },
        { assetId: 'site:7:pump' },
        { workOrderId: DEFAULT_WORK_ORDER.id },
    ])('is reopened from Home after the app is killed, with the parameters %j', async (params) => {
        await renderForm({ params });
        screen.unmount();
        await device.restartApp();
        await renderApp(device);

        await pressButton(TITLE);

        expect(screen.getByLabelText('Description')).toHaveDisplayValue(TITLE);
    });

    test('closes without a question after the due date is confirmed unchanged', async () => {
        await createDevice();
        await renderApp(device, RouteName.NEW_TASK);
        await pressButton(/^Due date/);
        await pressButton('Done');

        await pressButton('Close');

        expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    });

    test('is due on the new day when its draft is restored after midnight', async () => {
        await renderForm();
        screen.unmount();
        device.clock.advanceHours(12);
        await device.restartApp();
        await renderApp(device, RouteName.NEW_TASK, { assetId: DEFAULT_ASSET.id });

        await pressButton('Save task');

        expect(getRequests()).toMatchObject([{ description: TITLE, dueDate: '2027-01-09' }]);
    });

    test('asks before it discards typed text', async () => {
        await renderForm();

        await pressButton('Close');
        await pressButton('Keep editing');

        expect(screen.getByDisplayValue(TITLE)).toBeOnTheScreen();
    });
});

describe('invalid input', () => {
    async function expectRefusal(message) {
        await pressButton('Save task');
        expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
        expect(getRequests()).toEqual([]);
    }

    test('a missing asset is refused and the description is kept', async () => {
        await renderForm({ params: {} });

        await expectRefusal('Choose an asset.');

        expect(screen.getByDisplayValue(TITLE)).toBeOnTheScreen();
    });

    test.each([
        ['blank', ' \n', 'Enter a description.'],
        ['too long', 'x'.repeat(4001), 'Use at most 4,000 characters.'],
    ])('a description that is %s is refused', async (_title, description, message) => {
        await renderForm();
        await typeText('Description', description);

        await expectRefusal(message);
    });

    test('"Existing" without a work order is refused', async () => {
        await renderForm({ isOnline: true });
        await pressButton('Existing', 'radio');
        await pressButton('Close sheet');

        await expectRefusal('Choose a work order.');
    });

    test('a work order that closes while the form is open is refused', async () => {
        await renderForm({ params: { workOrderId: DEFAULT_WORK_ORDER.id }, isOnline: true });
        await runAndSettle(() =>
            receiveChange(device, 'workOrders', DEFAULT_WORK_ORDER, { status: 'closed' })
        );

        await expectRefusal(/This work order was closed/);
    });

    test('a task typed for a work order that has closed can open a new one', async () => {
        await renderForm({ params: { workOrderId: DEFAULT_WORK_ORDER.id }, isOnline: true });
        await runAndSettle(() =>
            receiveChange(device, 'workOrders', DEFAULT_WORK_ORDER, { status: 'closed' })
        );

        await pressButton('New', 'radio');
        await pressButton('Save task');

        expect(getRequests()).toMatchObject([{ description: TITLE, isNewWorkOrder: true }]);
    });

    test('an assignee who is disabled while the form is open is refused', async () => {
        await renderForm();
        await chooseAssignee('Alex Novak');
        await runAndSettle(() => receiveChange(device, 'users', ALEX, { isActive: false }));

        await expectRefusal(/can no longer take tasks/);
    });
});

describe('a task that was refused after an offline save', () => {
    let refusedTaskId;

    beforeEach(async () => {
        await createDevice();
        refusedTaskId = await device.assignmentService.createTask(
            buildTaskInput({ assigneeId: ALEX.id })
        );
        await refuseNextCall(device, ErrorCode.ASSIGNEE_UNAVAILABLE);
    });

    test('opens with its input and the reason', async () => {
        await renderApp(device, RouteName.NEW_TASK, { refusedTaskId });

        expect(screen.getByRole('alert', { name: /can no longer take tasks/ })).toBeOnTheScreen();
        expect(screen.getByDisplayValue(TITLE)).toBeOnTheScreen();
    });

    test('is sent again with the correction, as the same task', async () => {
        await renderApp(device, RouteName.NEW_TASK, { refusedTaskId });

        await chooseAssignee('Sam Rivera');
        await pressButton('Save task');

        expect(selectTaskCreations(device.getState())).toMatchObject([
            { entityId: refusedTaskId, isRefused: false, payload: { assigneeId: SAM.id } },
        ]);
    });

    test('has no form once it has been discarded', async () => {
        await device.conflictService.discardItem(selectTaskCreations(device.getState())[0].id);

        await renderApp(device, RouteName.NEW_TASK, { refusedTaskId });

        expect(screen.getByText(/already been sent again or discarded/)).toBeOnTheScreen();
    });
});

describe('Work order view', () => {
    const ADD_TASK_LABEL = 'Add task to this work order';

    test("lists only the work order's tasks, with their planned time", async () => {
        const otherTask = buildTask({
            description: 'Track the belt',
            workOrderId: BELT_WORK_ORDER.id,
        });
        await renderWorkOrder({ tasks: [buildTask({ estimatedMinutes: 90 }), otherTask] });

        expect(screen.getByText('Replace drive-end bearing')).toBeOnTheScreen();
        expect(screen.queryByText('Track the belt')).not.toBeOnTheScreen();
        expect(screen.getByLabelText('Planned: 1h 30m')).toBeOnTheScreen();
    });

    test('shows when each task is due and who has it', async () => {
        await renderWorkOrder({ tasks: [buildTask({ assigneeId: ALEX.id, dueDate: TEST_DATE })] });

        expect(screen.getByText('Due today · Alex Novak')).toBeOnTheScreen();
    });

    describe('on a tablet', () => {
        beforeEach(() => resizeWindow(TABLET_LANDSCAPE));
        afterEach(() => resizeWindow(DEFAULT_WINDOW));

        test('opens a task beside the list', async () => {
            await renderWorkOrder({ tasks: [buildTask({ description: TITLE })] });

            await pressButton(TITLE);

            expect(screen.getByRole('button', { name: TITLE, selected: true })).toBeOnTheScreen();
            expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
        });

        test('the open task has no link to the work order beside it', async () => {
            await renderWorkOrder({ tasks: [buildTask({ description: TITLE })] });

            await pressButton(TITLE);

            expect(screen.queryByRole('button', { name: /Pump overhaul/ })).not.toBeOnTheScreen();
        });
    });

    test('disables adding a task offline', async () => {
        await renderWorkOrder({ isOnline: false });

        expect(screen.getByRole('button', { name: ADD_TASK_LABEL })).toBeDisabled();
        expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    });

    test.each([
        ['a technician who holds none of its tasks', { user: ALEX }],
        [
            'a closed work order',
            { user: MANAGER, workOrders: [{ ...DEFAULT_WORK_ORDER, status: 'closed' }] },
        ],
    ])('does not offer to add a task for %s', async (_title, options) => {
        await renderWorkOrder(options);

        expect(screen.getByRole('heading', { name: 'Pump overhaul' })).toBeOnTheScreen();
        expect(screen.queryByText(ADD_TASK_LABEL)).not.toBeOnTheScreen();
    });

    test('says when the work order does not exist', async () => {
        await renderWorkOrder({ workOrders: [] });

        expect(screen.getByText('Work order not found')).toBeOnTheScreen();
    });

    test('shows a technician no "New task" and no colleague to assign to', async () => {
        await renderWorkOrder();

        await pressButton(ADD_TASK_LABEL);

        expect(screen.getByRole('heading', { name: 'Add task' })).toBeOnTheScreen();
        expect(screen.queryByText(/New task/i)).not.toBeOnTheScreen();
        expect(screen.getAllByRole('radio')).toHaveLength(2);
    });

    test.each([
        ['Me', SAM.id],
        ['Leave in the queue', null],
    ])('adds the task of a technician who chooses "%s"', async (label, assigneeId) => {
        await renderWorkOrder();
        await pressButton(ADD_TASK_LABEL);
        await typeText('Description', TITLE);

        await pressButton(label, 'radio');
        await pressButton('Save task');

        expect(getRequests()).toMatchObject([
            { workOrderId: DEFAULT_WORK_ORDER.id, assetId: DEFAULT_ASSET.id, assigneeId },
        ]);
    });

    test('keeps the input and disables Save when the connection drops', async () => {
        await renderForm({ params: { workOrderId: DEFAULT_WORK_ORDER.id }, isOnline: true });

        await runAndSettle(() => device.serverService.setConnected(false));

        expect(screen.getByRole('button', { name: 'Save task' })).toBeDisabled();
        expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
        expect(screen.getByDisplayValue(TITLE)).toBeOnTheScreen();
    });
});
