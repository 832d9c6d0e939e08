// Every test that needs the preview is in this file, so that they share one build and one Chromium.
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { sortBy } from 'es-toolkit';
import { createDemoTestSite, createTestSite } from '../support/testSite';
import { setUpBrowser } from './setUpBrowser';

const { startDevice, startPanel } = setUpBrowser();

describe("a technician's day", () => {
    const LABOR_MINUTES = [25, 40, 15];

    function pressButton(page, name, role = 'button') {
        return page.getByRole(role, { name, exact: true }).click();
    }

    async function signIn(page, { username, password }) {
        await page.getByLabel('Username', { exact: true }).fill(username);
        await page.getByLabel('Password', { exact: true }).fill(password);
        await pressButton(page, 'Sign in');
        await page.getByRole('tab', { name: /Today/ }).waitFor();
    }

    async function timeAndCompleteTask({ page, control }, title, minutes) {
        await pressButton(page, `Start timer for ${title}`);
        // The real time between the presses is rounded up to the last minute.
        await control.advanceClock(minutes - 1);
        await pressButton(page, /^Timer running on/);
        await pressButton(page, 'Complete');
        await page.getByRole('tab', { name: /Today/ }).waitFor();
    }

    test('labor timed offline survives a reload and reaches the CMMS exactly once', async () => {
        const [site, device] = await Promise.all([
            createTestSite({ tasks: LABOR_MINUTES.map(() => ({})) }),
            startDevice(),
        ]);
        const { page, control, consoleProblems } = device;

        await signIn(page, site.users.sam);
        await control.updateDeviceSettings({ isOffline: true });
        for (const [index, task] of site.tasks.entries()) {
            await timeAndCompleteTask(device, task.description, LABOR_MINUTES[index]);
        }
        await page.reload();
        await pressButton(page, /Summary/, 'tab');
        await page.getByText('Needs a connection').waitFor();
        await control.updateDeviceSettings({ isOffline: false });
        await pressButton(page, 'Upload all');
        await page.getByRole('heading', { name: '3 of 3 uploaded' }).waitFor();
        await pressButton(page, 'Done');
        await page.getByText('Completed tasks are uploaded').waitFor();

        expect(sortBy(await site.cmms.getSubmittedEntries(), ['taskId'])).toMatchObject(
            site.tasks.map((task, index) => ({
                taskId: task.id,
                userId: site.users.sam.id,
                minutes: LABOR_MINUTES[index],
            }))
        );
        expect(consoleProblems).toEqual([]);
    });
});

// React's test renderer never interrupts a render, so only a browser can show this.
describe('holding backspace in a search', () => {
    /** Runs in the page, so that an input event can arrive during the previous one's render. */
    async function deleteCharacters(input, intervalMs) {
        while (input.isConnected && input.value !== '') {
            document.execCommand('delete');
            await new Promise((resolve) => setTimeout(resolve, intervalMs));
        }
    }

    test('restores the list without an error', async () => {
        const [site, { page, control, consoleProblems }] = await Promise.all([
            createDemoTestSite(),
            startDevice(),
        ]);
        await control.signIn(site.users.sam);
        await control.finishFirstDownload();
        await page.getByRole('tab', { name: 'Queue' }).click();
        const searchBox = page.getByRole('searchbox');

        for (const intervalMs of [50, 30, 15, 8]) {
            await searchBox.fill('repack');
            await page.getByText(/^1\sof\s/).waitFor();
            await searchBox.evaluate(deleteCharacters, intervalMs);
        }

        expect(await searchBox.inputValue()).toBe('');
        expect(consoleProblems).toEqual([]);
    });
});

describe('the simulated device', () => {
    async function startSignedInDevice() {
        const [site, device] = await Promise.all([createTestSite(), startDevice()]);
        await device.control.signIn(site.users.sam);
        return device;
    }

    /** Resolves to the ErrorCode of a Firestore read, or to null if it succeeds. */
    function getReadErrorCode(control) {
        return control.runInApp(async ({ adapters: { backend } }) => {
            const { userId } = await backend.getSignedInUser();
            return backend.getDocument(userId, 'users', userId).then(
                () => null,
                (error) => error.code
            );
        });
    }

    const writeTestFile = (control) =>
        control.runInApp(({ adapters }) => adapters.files.writeBase64('test/a.png', 'AQID'));
    const listTestFiles = (control) =>
        control.runInApp(({ adapters }) => adapters.files.listFiles('test'));

    test('keeps its files and its advanced clock over a restart', async () => {
        const { control } = await startDevice();
        const expectedMinimumTime = Date.now() + 3_600_000;
        await control.advanceClock(60);
        await writeTestFile(control);

        await control.startApp();

        const time = await control.runInApp(({ adapters }) => adapters.clock.getTime());
        expect(time).toBeGreaterThanOrEqual(expectedMinimumTime);
        expect(await listTestFiles(control)).toEqual([{ path: 'test/a.png', sizeBytes: 3 }]);
    });

    test('erases the device when the backend has another data set', async () => {
        const { control, page } = await startDevice();
        await writeTestFile(control);
        await page.route('**/control/data-set', (route) =>
            route.fulfill({ json: { dataSetId: 'another' } })
        );

        await control.startApp();

        expect(await listTestFiles(control)).toEqual([]);
    });

    test('rejects writes while storage is full', async () => {
        const { control } = await startDevice();

        await control.updateDeviceSettings({ isStorageFull: true });

        await expect(writeTestFile(control)).rejects.toThrow('isStorageFull is true');
    });

    test('fails backend requests only while offline', async () => {
        const { control } = await startSignedInDevice();

        await control.updateDeviceSettings({ isOffline: true });
        expect(await getReadErrorCode(control)).toBe(ErrorCode.NETWORK_UNREACHABLE);

        await control.updateDeviceSettings({ isOffline: false });
        expect(await getReadErrorCode(control)).toBeNull();
    });

    test('makes the server refuse requests after the session is expired', async () => {
        const { control } = await startSignedInDevice();

        await control.expireSession();

        expect(await getReadErrorCode(control)).toBe(ErrorCode.PERMISSION_DENIED);
    });
});

describe('the control panel', () => {
    test('gives the app the window size of the selected device', async () => {
        const { page, appFrame } = await startPanel();

        await page.getByRole('button', { name: 'Tablet' }).click();
        await page.getByRole('button', { name: 'Rotate' }).click();

        expect(await appFrame.evaluate(() => [window.innerWidth, window.innerHeight])).toEqual([
            1180, 820,
        ]);
    });

    test('notifies the device of a task that is assigned in the CMMS', async () => {
        const [site, { page, appFrame, control }] = await Promise.all([
            createTestSite(),
            startPanel(),
        ]);
        await control.updateDeviceSettings({ notificationsPermission: 'granted' });
        await control.signIn(site.users.sam);
        await control.finishFirstDownload();

        await page.getByRole('button', { name: 'Assign me a new task' }).click();

        expect(await appFrame.locator('.notification-banner').textContent()).toContain(
            'Check the noise on P-101'
        );
    });

    test('restarts signed out after the device data is erased', async () => {
        const [site, { page, appFrame, control }] = await Promise.all([
            createTestSite(),
            startPanel(),
        ]);
        await control.signIn(site.users.sam);

        await Promise.all([
            page.waitForEvent('framenavigated'),
            page.getByRole('button', { name: 'Erase device data' }).click(),
        ]);

        await appFrame.waitForFunction(() => window.previewControl !== undefined);
        expect(await appFrame.evaluate(() => window.previewControl.userServices)).toBeNull();
    });
});
