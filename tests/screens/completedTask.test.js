// A completed task, from its review on Summary until the outcome of its upload is known.
import { EntryType, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { screen } from '@testing-library/react-native';
import { buildEntry, buildPart, TEST_TIME } from '../support/builders';
import { createTaskDevice, TASK_ID } from '../support/createTaskDevice';
import { addPhoto, addSignature, getEntries } from '../support/mediaEntries';
import { buildPartEntry } from '../support/catalogBuilders';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { createDeferred } from '../support/promises';
import { connectIdleBackend } from '../support/syncControls';

const TASK_TITLE = /Replace drive-end bearing/;
const BEARING = buildPart();
const ENTRIES = [
    buildPartEntry(BEARING, { taskId: TASK_ID }),
    buildEntry({ type: EntryType.COMMENT, taskId: TASK_ID, text: 'Outer race is pitted.' }),
];

let device;

beforeEach(async () => {
    device = await createTaskDevice(
        { status: TaskStatus.COMPLETED, completedAt: TEST_TIME },
        { parts: [BEARING], taskEntries: ENTRIES }
    );
});

async function openSummary() {
    await renderApp(device);
    await pressButton(/Summary/, 'tab');
}

describe('before its upload', () => {
    async function openEntry(name) {
        await openSummary();
        await pressButton(TASK_TITLE);
        await pressButton(name);
    }

    test("a part's quantity can be edited", async () => {
        await openEntry(BEARING.partNumber);

        await typeText('Quantity', '4');
        await pressButton('Save quantity');

        expect(getEntries(device, EntryType.PART_USAGE)).toMatchObject([{ quantity: 4 }]);
    });

    test('a comment can be edited', async () => {
        await openEntry(/Outer race/);

        await typeText('Your comment', 'Seal is worn.');
        await pressButton('Save comment');

        expect(getEntries(device, EntryType.COMMENT)).toMatchObject([{ text: 'Seal is worn.' }]);
    });

    test("a photo's caption can be edited", async () => {
        await addPhoto(device);
        await openEntry(/^Photo 1,/);

        await pressButton('Add caption');
        await typeText('Caption', 'Pitted race');
        await pressButton('Save caption');

        expect(getEntries(device, EntryType.PHOTO)).toMatchObject([{ caption: 'Pitted race' }]);
    });

    test("a signature's name can be edited", async () => {
        await addSignature(device, { signerName: 'Dana Cole' });
        await openEntry(/Dana Cole/);

        await pressButton('Change name');
        await typeText('Signer name', 'Kim Lee');
        await pressButton('Save name');

        expect(getEntries(device, EntryType.SIGNATURE)).toMatchObject([{ signerName: 'Kim Lee' }]);
    });
});

describe('during its upload', () => {
    beforeEach(() => connectIdleBackend(device));

    test('the progress advances when a file has been sent', async () => {
        const fileTransfer = createDeferred();
        jest.spyOn(device.mediaStore, 'put').mockReturnValue(fileTransfer.promise);
        device.backend.callFunction.mockReturnValue(createDeferred().promise);
        await addPhoto(device);
        await openSummary();
        await pressButton('Upload all');
        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });

        await runAndSettle(() => fileTransfer.resolve('fake/photo.jpg'));

        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
    });

    test('the task is read-only after a request without a response', async () => {
        await openSummary();
        await pressButton('Upload all');
        await pressButton('Done');

        await pressButton(TASK_TITLE);

        expect(screen.getByText('Upload in progress')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^(Reopen|Time|Outer race)/ })).toBeNull();
    });
});
