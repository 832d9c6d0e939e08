import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { ALEX, buildEntry } from '../support/builders';
import { pressButtonTwice } from '../support/buttons';
import { createTaskDevice, getTask, TASK_ID } from '../support/createTaskDevice';
import { getEntries } from '../support/mediaEntries';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { receiveChange } from '../support/syncControls';

const TEXT = 'Outer race is pitted.';

let device;

const renderTask = () => renderApp(device, RouteName.TASK_DETAIL, { taskId: TASK_ID });
const getComments = () => getEntries(device, EntryType.COMMENT);

async function typeComment(text) {
    device = await createTaskDevice();
    await renderTask();
    await pressButton('Comment');
    await typeText('Your comment', text);
}

function reassignTask() {
    return runAndSettle(async () => {
        await receiveChange(device, Collection.TASKS, getTask(device), { assigneeId: ALEX.id });
        await device.purgeService.purgeRecords();
    });
}

async function openTaskWithComment(fields) {
    const comment = buildEntry({ type: EntryType.COMMENT, taskId: TASK_ID, text: TEXT, ...fields });
    device = await createTaskDevice({}, { taskEntries: [comment] });
    await renderTask();
}

test('a saved comment replaces its draft on the task', async () => {
    await typeComment(TEXT);

    await pressButton('Save comment');

    expect(screen.getAllByText(TEXT)).toHaveLength(1);
});

test('a double tap on Save adds one comment', async () => {
    await typeComment(TEXT);

    await pressButtonTwice('Save comment');

    expect(getComments()).toHaveLength(1);
});

test.each([
    ['an empty', ' \n', 'Write a comment first.'],
    ['an overlong', 'x'.repeat(2001), 'Use at most 2,000 characters.'],
])('%s comment is refused and stays in its field', async (_, text, message) => {
    await typeComment(text);

    await pressButton('Save comment');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your comment')).toHaveProp('value', text);
});

test('a full disk is reported and the text stays', async () => {
    await typeComment(TEXT);
    device.storage.isFull = true;

    await pressButton('Save comment');

    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(TEXT);
});

test('a draft survives the app being killed behind the photo picker', async () => {
    await typeComment(TEXT);
    device.images.pickImages.mockReturnValue(new Promise(() => {}));
    for (const buttonName of ['Close sheet', 'Keep as a draft', 'Photo']) {
        await pressButton(buttonName);
    }
    await screen.findByTestId('camera');
    await pressButton('Choose from your photos');

    screen.unmount();
    await device.restartApp();
    await renderTask();
    await pressButton(/Not saved yet/);

    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(TEXT);
});

test('a kept draft becomes a comment when the task is reassigned', async () => {
    await typeComment(TEXT);
    await pressButton('Close sheet');
    await pressButton('Keep as a draft');

    await reassignTask();

    expect(getComments()).toMatchObject([{ text: TEXT }]);
});

test('a comment is saved once when the task is reassigned while it is typed', async () => {
    await typeComment('Outer race');
    await reassignTask();

    await typeText('Your comment', TEXT);
    await pressButton('Save comment');

    expect(getComments()).toMatchObject([{ text: TEXT }]);
});

test('discarding removes the draft', async () => {
    await typeComment(TEXT);

    await pressButton('Close sheet');
    await pressButton('Discard');

    expect(device.getState().drafts.getAll()).toEqual([]);
});

test('the author edits a comment', async () => {
    await openTaskWithComment();

    await pressButton(/Outer race/);
    await typeText('Your comment', 'Inner race is pitted.');
    await pressButton('Save comment');

    expect(getComments()).toMatchObject([{ text: 'Inner race is pitted.' }]);
});

test('the author deletes a comment', async () => {
    await openTaskWithComment();

    await pressButton(/Outer race/);
    await pressButton('Delete');
    await pressButton('Delete comment');

    expect(getComments()).toEqual([]);
});

test("a colleague's comment is named and read-only", async () => {
    await openTaskWithComment({ authorId: ALEX.id });

    expect(screen.getByText(/^Alex Novak · /)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Outer race/ })).toBeNull();
});
