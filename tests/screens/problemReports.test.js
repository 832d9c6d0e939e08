import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { selectEntries, selectOwnEntries } from '../../src/store/selectors/entries';
import { selectTaskCreations } from '../../src/store/selectors/taskCreations';
import { ALEX, buildTask, DEFAULT_ASSET, MANAGER, SAM, TEST_TIME } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import {
    buildReport,
    buildTaskInput,
    buildUnconfirmedConversion,
    refuseNextCall,
} from '../support/planning';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { buildJpegBytes } from '../support/sampleImages';

const DESCRIPTION_LABEL = 'What is wrong?';
const ASSET_PARAMS = { assetId: DEFAULT_ASSET.id };
const LEAK = buildReport();
const NOISE = buildReport({ description: 'Motor is noisy', authorId: ALEX.id });
const DRIP = buildReport({
    description: 'Slow drip from the gland',
    status: 'dismissed',
    dismissalReason: 'The packing needs that drip',
    resolvedBy: MANAGER.id,
    resolvedAt: TEST_TIME,
});

let device;

async function renderRoute(routeName, params, options) {
    device = await createTestServices(options);
    return renderApp(device, routeName, params);
}

function getReports() {
    return device.getState().problemReports.getAll();
}

describe('the form', () => {
    async function renderFormWithPhoto() {
        const { navigationRef } = await renderRoute(RouteName.NEW_PROBLEM_REPORT, ASSET_PARAMS);
        await pressButton('Add a photo');
        const { reportId } = navigationRef.getCurrentRoute().params;
        const uri = device.files.createCacheFile(buildJpegBytes());
        await runAndSettle(() => device.mediaService.addPhoto({ reportId, uri }));
        await runAndSettle(() => navigationRef.goBack());
    }

    test('lists a prefilled report that was saved offline as pending', async () => {
        const params = {
            ...ASSET_PARAMS,
            sourceTaskId: 'task-boiler',
            description: 'Valve failed',
        };
        await renderRoute(RouteName.NEW_PROBLEM_REPORT, params);

        await pressButton('Send report');
        await pressButton('Your reports');

        expect(getReports()).toMatchObject([params]);
        expect(screen.getByRole('button', { name: 'Valve failed' })).toHaveTextContent(/Pending/);
    });

    test.each([
        ['an asset', {}, 'Belt jammed', 'Choose an asset.'],
        ['a description', ASSET_PARAMS, '  ', 'Enter a description.'],
    ])('refuses a report without %s', async (_title, params, description, message) => {
        await renderRoute(RouteName.NEW_PROBLEM_REPORT, params);
        await typeText(DESCRIPTION_LABEL, description);

        await pressButton('Send report');

        expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
        expect(getReports()).toEqual([]);
    });

    test("shows the asset's open tasks and reports", async () => {
        const records = { tasks: [buildTask()], problemReports: [NOISE, DRIP] };
        await renderRoute(RouteName.NEW_PROBLEM_REPORT, ASSET_PARAMS, records);

        expect(screen.getByText('Replace drive-end bearing')).toBeOnTheScreen();
        expect(screen.getByText(NOISE.description)).toBeOnTheScreen();
        expect(screen.queryByText(DRIP.description)).not.toBeOnTheScreen();
    });

    test('sends a photo that was taken before the app was killed', async () => {
        await renderFormWithPhoto();
        screen.unmount();
        await device.restartApp();
        await renderApp(device, RouteName.NEW_PROBLEM_REPORT, ASSET_PARAMS);

        await typeText(DESCRIPTION_LABEL, 'Belt jammed');
        await pressButton('Send report');

        expect(selectEntries(device.getState(), getReports()[0].id)).toHaveLength(1);
    });

    test('leaves no photo or draft after Discard', async () => {
        await renderFormWithPhoto();

        await pressButton('Close');
        await pressButton('Discard');

        expect(screen.queryByLabelText(DESCRIPTION_LABEL)).not.toBeOnTheScreen();
        expect(selectOwnEntries(device.getState())).toEqual([]);
        expect(device.getState().drafts.getAll()).toEqual([]);
    });
});

describe('a report left unfinished when the app was killed', () => {
    const params = { ...ASSET_PARAMS, sourceTaskId: 'task-boiler', description: 'Valve failed' };
    const description = 'Valve failed and is stuck open';

    beforeEach(async () => {
        await renderRoute(RouteName.NEW_PROBLEM_REPORT, params);
        await typeText(DESCRIPTION_LABEL, description);
        screen.unmount();
        await device.restartApp();
    });

    test('can be sent from Home without its source task', async () => {
        await renderApp(device);

        await pressButton('1 unfinished');
        await pressButton(description);
        await pressButton('Send report');

        expect(getReports()).toMatchObject([{ ...params, description }]);
        expect(device.getState().drafts.getAll()).toEqual([]);
    });

    test('does not replace the prefilled description of another step', async () => {
        const otherParams = { ...params, description: 'Pressure is high' };

        await renderApp(device, RouteName.NEW_PROBLEM_REPORT, otherParams);

        expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue('Pressure is high');
    });
});

describe('the list', () => {
    const problemReports = [LEAK, NOISE, DRIP];

    test("shows a manager everyone's reports, from a row on Home that counts the new ones", async () => {
        await renderRoute(null, null, { user: MANAGER, problemReports });

        await pressButton('2 new');

        for (const { description } of problemReports) {
            expect(screen.getByText(description)).toBeOnTheScreen();
        }
    });

    test('shows a technician only their own reports, with the outcome', async () => {
        await renderRoute(RouteName.PROBLEM_REPORTS, {}, { problemReports });

        expect(screen.getByRole('button', { name: DRIP.description })).toHaveTextContent(
            /Dismissed.*The packing needs that drip/
        );
        expect(screen.queryByText(NOISE.description)).not.toBeOnTheScreen();
    });

    test('has no row on the Home of a technician without reports', async () => {
        await renderRoute(null, null, { problemReports: [NOISE] });

        expect(screen.getByText(/^Good afternoon/)).toBeOnTheScreen();
        expect(screen.queryByText(/Your reports|Reported problems|Team/)).not.toBeOnTheScreen();
    });
});

describe('a report', () => {
    function renderReport(user = MANAGER) {
        const options = { user, problemReports: [LEAK] };
        return renderRoute(RouteName.PROBLEM_REPORT, { reportId: LEAK.id }, options);
    }

    test('becomes a task with its asset, description and priority in two taps', async () => {
        await renderReport();

        await pressButton('Create task');
        await pressButton('Save task');

        const { id: problemReportId, assetId, description, priority } = LEAK;
        expect(selectTaskCreations(device.getState())).toMatchObject([
            { call: { request: { problemReportId, assetId, description, priority } } },
        ]);
    });

    test('shows as converted while its task is waiting to send', async () => {
        await renderReport();

        await runAndSettle(() =>
            device.assignmentService.createTask(buildTaskInput({ problemReportId: LEAK.id }))
        );

        expect(screen.getByText('Task created')).toBeOnTheScreen();
        expect(
            screen.queryByRole('button', { name: /^(Create task|Dismiss)$/ })
        ).not.toBeOnTheScreen();
    });

    test('claims no task while the CMMS has not confirmed the conversion', async () => {
        const problemReports = [buildUnconfirmedConversion({ id: LEAK.id })];

        await renderRoute(RouteName.PROBLEM_REPORT, { reportId: LEAK.id }, { problemReports });

        expect(screen.getByText('The task is not created yet')).toBeOnTheScreen();
        expect(screen.queryByText('Task created')).not.toBeOnTheScreen();
    });

    test('keeps the form when another manager converts it first', async () => {
        await renderReport();
        await pressButton('Create task');
        const outcome = { status: 'converted', resolvedBy: 'robin', resolvedAt: TEST_TIME };
        const report = { ...LEAK, ...outcome, updatedAtMicros: 2 };
        await runAndSettle(() => device.snapshotService.storeDocuments('problemReports', [report]));

        await pressButton('Save task');

        expect(
            screen.getByRole('alert', { name: /already handled this report/ })
        ).toBeOnTheScreen();
        expect(screen.getByDisplayValue(LEAK.description)).toBeOnTheScreen();
        expect(selectTaskCreations(device.getState())).toEqual([]);
    });

    describe('whose task was refused', () => {
        const description = 'Replace the shaft seal';

        beforeEach(async () => {
            await renderReport();
            await runAndSettle(async () => {
                await device.assignmentService.createTask(
                    buildTaskInput({ problemReportId: LEAK.id, description })
                );
                await refuseNextCall(device, ErrorCode.CMMS_REFUSED);
            });
        });

        test('offers to correct that task instead of creating another', async () => {
            await pressButton('Correct task');

            expect(screen.getByDisplayValue(description)).toBeOnTheScreen();
        });

        test('does not list that task as a possible duplicate', () => {
            expect(screen.queryByText(description)).toBeNull();
        });
    });

    test('is not dismissed without a reason', async () => {
        await renderReport();
        await pressButton('Dismiss');

        await pressButton('Dismiss report');

        expect(screen.getByRole('alert', { name: 'Enter a reason.' })).toBeOnTheScreen();
    });

    test('is dismissed with a reason', async () => {
        await renderReport();
        await pressButton('Dismiss');

        await pressButton('Already fixed', 'radio');
        await pressButton('Dismiss report');

        expect(screen.getByText(/^Dismissed by you/)).toBeOnTheScreen();
        expect(screen.getByText('Already fixed')).toBeOnTheScreen();
    });

    test('offers a technician no decision', async () => {
        await renderReport(SAM);

        expect(screen.getByText('Waiting for review')).toBeOnTheScreen();
        expect(
            screen.queryByRole('button', { name: /^(Create task|Dismiss)$/ })
        ).not.toBeOnTheScreen();
    });

    test('that is not on an offline device says so', async () => {
        await renderRoute(RouteName.PROBLEM_REPORT, { reportId: LEAK.id });

        expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
    });
});
