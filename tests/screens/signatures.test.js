import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { ScrollView } from 'react-native';
import { RouteName } from '../../src/config/routeNames';
import { THEMES } from '../../src/theme';
import { buildTimeEntry, TEST_DATE } from '../support/builders';
import { createTaskDevice, getTask, OTHER_TASK_ID, TASK_ID } from '../support/createTaskDevice';
import { addPhoto, addSignature, getEntries } from '../support/mediaEntries';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { receiveChange } from '../support/syncControls';

const STROKE = { points: [{ x: 10, y: 20 }] };
const WIDE_STROKE = { points: [{ x: 392, y: 100 }] };
const NARROW_PAD = { width: 204, height: 300 };
const WIDE_PAD = { width: 500, height: 300 };
const TIME_ENTRY = buildTimeEntry({ taskId: TASK_ID, minutes: 30 });

let device;

beforeEach(async () => {
    device = await createTaskDevice({}, { taskEntries: [TIME_ENTRY] });
});

const openTaskRoute = (routeName) => renderApp(device, routeName, { taskId: TASK_ID });
const getSignatures = () => getEntries(device, EntryType.SIGNATURE);
const addFiveSignatures = () => Promise.all(range(5).map(() => addSignature(device)));
const getCanvas = () => screen.getByTestId('signature-canvas');
const fireCanvasEvent = (...args) => runAndSettle(() => fireEvent(getCanvas(), ...args));
const drawStroke = () => fireCanvasEvent('strokesChange', [STROKE]);

function resizePad(layout) {
    return runAndSettle(() =>
        fireEvent(screen.getByLabelText('Signature pad'), 'layout', { nativeEvent: { layout } })
    );
}

async function submitSignature() {
    await typeText('Signer name', 'Shift lead');
    await drawStroke();
    await pressButton('Save signature');
}

test('a saved signature is listed on the task', async () => {
    await openTaskRoute(RouteName.TASK_DETAIL);

    await pressButton('Collect a signature');
    await submitSignature();

    expect(screen.getByRole('button', { name: /Shift lead/ })).toBeOnTheScreen();
});

test('a saved signature leaves no draft', async () => {
    await openTaskRoute(RouteName.SIGNATURE);

    await submitSignature();

    expect(device.getState().drafts.getAll()).toEqual([]);
});

test('a cleared pad is refused and the name stays', async () => {
    await openTaskRoute(RouteName.SIGNATURE);
    await typeText('Signer name', 'Shift lead');
    await drawStroke();
    await pressButton('Clear');

    await pressButton('Save signature');

    expect(screen.getByText('Draw the signature first.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Shift lead');
});

test('a missing name is refused and the drawing stays', async () => {
    await openTaskRoute(RouteName.SIGNATURE);
    await drawStroke();
    await pressButton('Save signature');
    expect(screen.getByText("Enter the signer's name.")).toBeOnTheScreen();

    await typeText('Signer name', 'Shift lead');
    await pressButton('Save signature');

    expect(getSignatures()).toHaveLength(1);
});

test('a task with five signatures states the limit and offers no pad', async () => {
    await addFiveSignatures();

    await openTaskRoute(RouteName.SIGNATURE);

    expect(screen.getByText('That is the limit. Delete one to make room.')).toBeOnTheScreen();
    expect(screen.queryByTestId('signature-canvas')).toBeNull();
});

test('a sixth signature from an open form is refused and the name stays', async () => {
    await openTaskRoute(RouteName.SIGNATURE);
    await runAndSettle(addFiveSignatures);

    await submitSignature();

    expect(screen.getByText(/^The limit is 5 signatures/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Shift lead');
    expect(getSignatures()).toHaveLength(5);
});

test('the page does not scroll during a stroke', async () => {
    await openTaskRoute(RouteName.SIGNATURE);
    const getPage = () =>
        screen
            .UNSAFE_getAllByType(ScrollView)
            .find((view) => within(view).queryByTestId('signature-canvas'));

    await fireCanvasEvent('strokeStart');
    expect(getPage().props.scrollEnabled).toBe(false);

    await fireCanvasEvent('strokeEnd');
    expect(getPage().props.scrollEnabled).toBe(true);
});

test.each([
    ['shrinks to fit a narrower', NARROW_PAD, { x: 196, y: 50 }],
    ['shrinks to fit a lower', { width: 500, height: 58 }, { x: 196, y: 50 }],
    ['keeps its size on a larger', WIDE_PAD, { x: 392, y: 100 }],
])('a drawing %s pad', async (_, layout, expectedPoint) => {
    await openTaskRoute(RouteName.SIGNATURE);
    await fireCanvasEvent('strokesChange', [WIDE_STROKE]);

    await resizePad(layout);

    expect(getCanvas()).toHaveProp('strokes', [{ points: [expectedPoint] }]);
});

describe('a drawing that a rotation has scaled down', () => {
    beforeEach(async () => {
        await openTaskRoute(RouteName.SIGNATURE);
        await fireCanvasEvent('strokesChange', [WIDE_STROKE]);
        await resizePad(NARROW_PAD);
    });

    test('regains its size when the pad does', async () => {
        await resizePad(WIDE_PAD);

        expect(getCanvas()).toHaveProp('strokes', [WIDE_STROKE]);
    });

    test('is removed by Clear', async () => {
        await pressButton('Clear');

        expect(getCanvas()).toHaveProp('strokes', []);
    });
});

test('the dark theme keeps the ink and paper of the light theme', async () => {
    await device.preferenceService.updatePreferences({ appearance: 'dark' });

    await openTaskRoute(RouteName.SIGNATURE);

    const { signatureInk, signaturePaper } = THEMES.light.colors;
    expect(screen.getByLabelText('Signer name')).toHaveProp('keyboardAppearance', 'dark');
    expect(getCanvas().props).toMatchObject({
        penColor: signatureInk,
        backgroundColor: signaturePaper,
    });
});

test('closing with a drawing asks first', async () => {
    const { navigationRef } = await openTaskRoute(RouteName.SIGNATURE);
    await drawStroke();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(navigationRef.getCurrentRoute().name).toBe(RouteName.SIGNATURE);
});

test('the viewer says who collected a signature', async () => {
    await renderApp(device, RouteName.MEDIA_VIEWER, { entryId: await addSignature(device) });

    expect(screen.getByText(/^Collected by you/)).toBeOnTheScreen();
});

test('the signer can be renamed', async () => {
    await renderApp(device, RouteName.MEDIA_VIEWER, { entryId: await addSignature(device) });

    await pressButton('Change name');
    await typeText('Signer name', 'Dana Núñez');
    await pressButton('Save name');

    expect(getSignatures()).toMatchObject([{ signerName: 'Dana Núñez' }]);
});

test('deleting the only signature returns to the task', async () => {
    await addSignature(device);
    const { navigationRef } = await openTaskRoute(RouteName.TASK_DETAIL);
    await pressButton(/Dana Cole/);

    await pressButton('Delete');
    await pressButton('Delete signature');

    expect(navigationRef.getCurrentRoute().name).toBe(RouteName.TASK_DETAIL);
    expect(getSignatures()).toEqual([]);
});

describe('an unsaved drawing', () => {
    async function drawAndKillApp() {
        await openTaskRoute(RouteName.SIGNATURE);
        await typeText('Signer name', 'Shift lead');
        await drawStroke();
        screen.unmount();
        await device.restartApp();
    }

    test('is restored after a restart', async () => {
        await drawAndKillApp();

        await openTaskRoute(RouteName.SIGNATURE);

        expect(getCanvas()).toHaveProp('strokes', [STROKE]);
    });

    test('is restored after a sync has sent the signed work', async () => {
        await addPhoto(device);
        await drawAndKillApp();
        device.backend.commitWrites.mockResolvedValue();
        device.serverService.setConnected(true);
        await device.syncService.pushChanges();

        await openTaskRoute(RouteName.SIGNATURE);

        expect(getEntries(device, EntryType.PHOTO)[0].remoteKey).not.toBeNull();
        expect(getCanvas()).toHaveProp('strokes', [STROKE]);
    });

    test.each([
        ['an entry was added', () => addPhoto(device)],
        [
            'an entry was edited',
            () =>
                device.entryService.updateTimeEntry({
                    entryId: TIME_ENTRY.id,
                    minutes: 90,
                    workDate: TEST_DATE,
                }),
        ],
        ['an entry was deleted', () => device.entryService.deleteEntry({ entryId: TIME_ENTRY.id })],
        [
            'the description changed',
            () =>
                receiveChange(device, Collection.TASKS, getTask(device), {
                    description: 'Replace the motor',
                }),
        ],
        ['15 minutes have passed', () => device.clock.advanceMinutes(15)],
    ])('must be drawn again when %s', async (_, changeWork) => {
        await drawAndKillApp();
        await changeWork();

        await openTaskRoute(RouteName.SIGNATURE);

        expect(getCanvas()).toHaveProp('strokes', []);
        expect(screen.getByText(/^Ask for the signature again/)).toBeOnTheScreen();
    });

    test('keeps its age when a rotation scales it', async () => {
        await openTaskRoute(RouteName.SIGNATURE);
        await fireCanvasEvent('strokesChange', [WIDE_STROKE]);
        await runAndSettle(() => device.clock.advanceMinutes(15));
        await resizePad(NARROW_PAD);
        screen.unmount();
        await device.restartApp();

        await openTaskRoute(RouteName.SIGNATURE);

        expect(getCanvas()).toHaveProp('strokes', []);
    });

    test('does not appear on another task', async () => {
        await drawAndKillApp();

        await renderApp(device, RouteName.SIGNATURE, { taskId: OTHER_TASK_ID });

        expect(getCanvas()).toHaveProp('strokes', []);
    });

    test('is removed from storage by Clear', async () => {
        await openTaskRoute(RouteName.SIGNATURE);
        await drawStroke();

        await pressButton('Clear');

        expect(device.getState().drafts.getAll()).toEqual([]);
    });

    test('stays only on the pad when it is too large to store', async () => {
        await openTaskRoute(RouteName.SIGNATURE);

        await fireCanvasEvent('strokesChange', Array(10_000).fill(STROKE));

        expect(getCanvas().props.strokes).toHaveLength(10_000);
        expect(device.getState().drafts.getAll()).toEqual([]);
    });
});

test('a draft that has only a signer name opens', async () => {
    await device.draftService.saveDraft(`signature-${TASK_ID}`, { signerName: 'Shift lead' });

    await openTaskRoute(RouteName.SIGNATURE);

    expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Shift lead');
});
