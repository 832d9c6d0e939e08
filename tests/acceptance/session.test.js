import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { getButton } from '../support/buttons';
import { createTestDevice } from '../support/createTestDevice';
import { createTestServices } from '../support/createTestServices';
import { buildPhoto, storeRemoteFile } from '../support/mediaEntries';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { suspendApp } from '../support/sessionControls';
import { createDeferred } from '../support/promises';
import { createTestSite } from '../support/testSite';

const TASK_TITLE = 'Replace drive-end bearing';

let site;

beforeAll(async () => {
    site = await createTestSite();
});

async function submitCredentials({ username, password }) {
    await typeText('Username', username);
    await typeText('Password', password);
    await pressButton('Sign in');
}

test('check 1: the first sign-in while offline says that it needs a connection', async () => {
    await renderApp(await createTestDevice({ isConnected: false }));

    await submitCredentials(site.users.sam);

    expect(screen.getByText('No network — first sign-in needs a connection')).toBeOnTheScreen();
});

test('a sign-in leads through the first download to Home without another tap', async () => {
    await renderApp(await createTestDevice());

    await submitCredentials(site.users.sam);

    expect(await screen.findByText(TASK_TITLE)).toBeOnTheScreen();
});

test('check 11: after 6 minutes in the background, a biometric prompt precedes any content', async () => {
    const device = await createTestDevice({ user: site.users.sam });
    await renderApp(device);
    await pressButton('Settings');
    await pressButton(/App lock/, 'switch');
    await pressButton('Back');
    const promptResult = createDeferred();
    device.biometrics.authenticateUser.mockReset().mockReturnValue(promptResult.promise);

    await runAndSettle(() => suspendApp(device, 6));

    expect(device.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
    expect(screen.getByText('ShiftWrench is locked')).toBeOnTheScreen();
    expect(screen.queryByText(TASK_TITLE)).not.toBeOnTheScreen();
    await runAndSettle(() => promptResult.resolve(true));
    expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
});

test('the cache size in Settings counts a downloaded photo', async () => {
    const device = await createTestServices();
    const remoteKey = await storeRemoteFile(device, Buffer.alloc(2_000_000));
    device.serverService.setConnected(true);
    await device.mediaService.resolveImageUri(buildPhoto({ remoteKey }));

    await renderApp(device, RouteName.SETTINGS);

    expect(getButton(/Cache size/)).toHaveTextContent(/2 MB/);
});
