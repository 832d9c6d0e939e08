import {
    EntryType,
    SubmissionKind,
    TaskStatus,
    TimeSource,
} from '@shiftwrench/functions/shared/constants';
import { screen } from '@testing-library/react-native';
import { LocalTable } from '../../src/store/initialState';
import { getCommentDraftId } from '../../src/store/selectors/drafts';
import { selectEntriesOfType } from '../../src/store/selectors/entries';
import { ALEX, buildEntry, buildTimeEntry, TEST_TIME } from '../support/builders';
import { NUMBER_STEP } from '../support/checklistSteps';
import {
    createTaskDevice,
    getTimeEntries,
    OTHER_TASK_ID,
    runTimer,
    TASK_ID,
} from '../support/createTaskDevice';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { DEFAULT_WINDOW, resizeWindow } from '../support/windowSize';

const MINUTE_MS = 60_000;
const COMPLETED = { status: TaskStatus.COMPLETED, completedAt: TEST_TIME };

async function openSummary(taskFields, taskEntries = []) {
    const device = await createTaskDevice(taskFields, { taskEntries });
    await renderApp(device);
    await pressButton(/Summary/, 'tab');
    return device;
}

function buildTimedEntry(startHour, minutes) {
    const start = new Date(TEST_TIME).setHours(startHour);
    const end = start + minutes * MINUTE_MS;
    return buildTimeEntry({ taskId: TASK_ID, source: TimeSource.TIMER, start, end, minutes });
}

describe('completed tasks', () => {
    test('without any, Summary says so and offers no upload', async () => {
        await openSummary();

        expect(screen.getByText('Nothing to upload')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Upload all' })).not.toBeOnTheScreen();
    });

    test('the figures count only the entries of completed tasks', async () => {
        await openSummary(COMPLETED, [
            buildTimeEntry({ taskId: TASK_ID, minutes: 100 }),
            buildTimeEntry({ taskId: OTHER_TASK_ID, minutes: 20 }),
            buildEntry({ taskId: TASK_ID, type: EntryType.PART_USAGE, partId: 'part-1' }),
        ]);

        expect(screen.getByLabelText('Labor: 1h 40m')).toBeOnTheScreen();
        expect(screen.getByLabelText('Parts: 1')).toBeOnTheScreen();
    });

    test("an edit of a task's time shows on return", async () => {
        await openSummary(COMPLETED, [buildTimeEntry({ taskId: TASK_ID })]);
        await pressButton(/Replace drive-end bearing/);
        await pressButton(/Entered for today/);
        await typeText('Time worked', '55');
        await pressButton('Save time');

        await pressButton('Done');

        expect(await screen.findByLabelText('Labor: 55m')).toBeOnTheScreen();
    });

    test('work on a task that was reassigned is offered for review', async () => {
        await openSummary({ assigneeId: ALEX.id }, [buildTimeEntry({ taskId: TASK_ID })]);

        expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
    });

    test('a task with an invalid typed answer needs attention', async () => {
        await openSummary({ ...COMPLETED, checklist: [NUMBER_STEP] });
        await pressButton(/Replace drive-end bearing/);

        await typeText(NUMBER_STEP.label, '7..3');
        await pressButton('Done');

        expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
    });

    test('a reopened task leaves Summary', async () => {
        await openSummary(COMPLETED);
        await pressButton(/Replace drive-end bearing/);

        await pressButton('Reopen');
        await pressButton('Back');

        expect(await screen.findByText('Nothing to upload')).toBeOnTheScreen();
    });
});

describe('Your day', () => {
    test('totals timed and manual labor on all tasks', async () => {
        await openSummary({}, [buildTimedEntry(8, 60), buildTimeEntry({ taskId: OTHER_TASK_ID })]);

        expect(screen.getByText('Your day · 1h 30m logged')).toBeOnTheScreen();
    });

    test('names the gaps between timed work', async () => {
        await openSummary({}, [buildTimedEntry(8, 35), buildTimedEntry(9, 60)]);

        expect(screen.getByText('25m in gaps')).toBeOnTheScreen();
    });

    test('names overlapping time', async () => {
        await openSummary({}, [buildTimedEntry(8, 80), buildTimedEntry(9, 60)]);

        expect(screen.getByText('20m overlapping')).toBeOnTheScreen();
    });

    test('shows a paused timer', async () => {
        const device = await openSummary();
        await runAndSettle(() => runTimer(device, 20));

        await pressButton('Pause timer');

        expect(screen.getByText('Paused, not logged yet')).toBeOnTheScreen();
    });

    test('names the paused time inside timed work', async () => {
        await openSummary({}, [{ ...buildTimedEntry(8, 120), minutes: 90 }]);

        expect(screen.getByText(/30m of pauses/)).toBeOnTheScreen();
    });
});

describe('Upload all', () => {
    test('needs a connection when offline', async () => {
        await openSummary(COMPLETED);

        expect(screen.getByRole('button', { name: 'Upload all' })).toBeDisabled();
        expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    });

    test('keeps the task and says why when the server never answers', async () => {
        const device = await openSummary(COMPLETED);
        await runAndSettle(() => device.goOnline());

        await pressButton('Upload all');

        expect(await screen.findByText('0 of 1 uploaded')).toBeOnTheScreen();
        expect(screen.getByText('WO-1042 · The connection dropped.')).toBeOnTheScreen();
    });

    test('includes only the completed tasks', async () => {
        const device = await openSummary(COMPLETED, [buildTimeEntry({ taskId: OTHER_TASK_ID })]);
        await runAndSettle(() => device.goOnline());

        await pressButton('Upload all');

        expect(device.getState().uploadRun.taskIds).toEqual([TASK_ID]);
    });

    test('first saves a comment draft', async () => {
        const device = await openSummary(COMPLETED);
        const values = { text: 'Guard bolt is missing.' };
        await runAndSettle(() => device.draftService.saveDraft(getCommentDraftId(TASK_ID), values));
        await runAndSettle(() => device.goOnline());

        await pressButton('Upload all');

        expect(await screen.findByText('0 of 1 uploaded')).toBeOnTheScreen();
        const comments = selectEntriesOfType(device.getState(), TASK_ID, EntryType.COMMENT);
        expect(comments).toMatchObject([values]);
    });

    test('leads to sign-in when the session has expired', async () => {
        const device = await openSummary(COMPLETED);
        await runAndSettle(() => {
            device.clock.advanceHours(17);
            return device.goOnline();
        });

        await pressButton('Sign in to upload');

        expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    });
});

test.each([
    [SubmissionKind.COMPLETION, 'WO-1042 · 43m'],
    [SubmissionKind.HANDOVER, 'WO-1042 · 43m · Returned to the queue'],
    [SubmissionKind.ENTRIES_ONLY, 'WO-1042 · 43m · Sent anyway'],
])('the receipt of a %s submission reads "%s"', async (kind, expectedText) => {
    const { store } = await openSummary();
    const upload = {
        id: 'submission-1',
        request: { taskId: TASK_ID, kind },
        receipt: { receiptNumber: 'R-1', acceptedAt: TEST_TIME, laborMinutes: 43 },
        resolvedAt: TEST_TIME,
    };
    await runAndSettle(() =>
        store.runTransaction((transaction) => transaction.putRecord(LocalTable.UPLOADS, upload))
    );

    await pressButton('Receipts');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('timer bar', () => {
    async function openSummaryWithTimer() {
        const device = await openSummary();
        await runAndSettle(() => runTimer(device, 42));
        return device;
    }

    test('opens its task', async () => {
        await openSummaryWithTimer();

        await pressButton('Timer running on WO-1042 · Replace drive-end bearing');

        expect(screen.getByRole('timer')).toHaveTextContent('0:42:00');
    });

    test('logs the time and disappears on Stop', async () => {
        const device = await openSummaryWithTimer();

        await pressButton('Stop timer');

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 42 }]);
        expect(screen.queryByRole('button', { name: 'Stop timer' })).not.toBeOnTheScreen();
    });
});

describe('the order of the content', () => {
    afterEach(() => resizeWindow(DEFAULT_WINDOW));

    test.each([
        [390, 844, ['To upload', 'Replace drive-end bearing', 'Upload all']],
        [844, 390, ['Upload all', 'Replace drive-end bearing', 'To upload']],
    ])('in a window of %d by %d dp is %j', async (width, height, expectedTexts) => {
        await resizeWindow({ width, height });
        await openSummary(COMPLETED);

        const elements = screen.getAllByText(/^(To upload|Replace drive-end bearing|Upload all)$/);

        expect(elements.map((element) => element.props.children)).toEqual(expectedTexts);
    });
});
