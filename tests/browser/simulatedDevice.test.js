import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { createTestSite } from '../support/testSite';
import { setUpBrowser } from './setUpBrowser';

const startDevice = setUpBrowser();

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

test('runs the callbacks that become due when the clock advances, earliest first', async () => {
    const { control } = await startDevice();

    const calledDelays = await control.runInApp(async ({ adapters: { clock }, advanceClock }) => {
        const delays = [];
        for (const minutes of [9, 5, 60]) {
            clock.scheduleCallback(() => delays.push(minutes), minutes * 60_000);
        }
        advanceClock(10);
        await new Promise((resolve) => clock.scheduleCallback(resolve, 0));
        return delays;
    });

    expect(calledDelays).toEqual([5, 9]);
});

test('keeps an advanced clock over a restart', async () => {
    const { control } = await startDevice();
    const expectedMinimumTime = Date.now() + 3_600_000;
    await control.advanceClock(60);

    await control.startApp();

    const time = await control.runInApp(({ adapters }) => adapters.clock.getTime());
    expect(time).toBeGreaterThanOrEqual(expectedMinimumTime);
});

test('keeps files over a restart', async () => {
    const { control } = await startDevice();
    await writeTestFile(control);

    await control.startApp();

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
