import { createTestSite } from '../support/testSite';
import { setUpBrowser } from './setUpBrowser';

const startDevice = setUpBrowser();

async function openPanel({ page }) {
    await page.setViewportSize({ width: 1440, height: 900 });
    await page.goto('/?view=panel');
    await page.waitForFunction(() => window.frames.app?.previewControl !== undefined);
    return { page, appFrame: page.frame('app') };
}

test('gives the app the window size of the selected device', async () => {
    const { page, appFrame } = await openPanel(await startDevice());

    await page.getByRole('button', { name: 'Tablet' }).click();
    await page.getByRole('button', { name: 'Rotate' }).click();

    expect(await appFrame.evaluate(() => [window.innerWidth, window.innerHeight])).toEqual([
        1180, 820,
    ]);
});

test('notifies the device of a task that is assigned in the CMMS', async () => {
    const [site, device] = await Promise.all([createTestSite(), startDevice()]);
    await device.control.updateDeviceSettings({ notificationsPermission: 'granted' });
    await device.control.signIn(site.users.sam);
    await device.control.finishFirstDownload();
    const { page, appFrame } = await openPanel(device);

    await page.getByRole('button', { name: 'Assign me a new task' }).click();

    expect(await appFrame.locator('.notification-banner').textContent()).toContain(
        'Check the noise on P-101'
    );
});

test('restarts signed out after the device data is erased', async () => {
    const [site, device] = await Promise.all([createTestSite(), startDevice()]);
    await device.control.signIn(site.users.sam);
    const { page, appFrame } = await openPanel(device);

    await Promise.all([
        page.waitForEvent('framenavigated'),
        page.getByRole('button', { name: 'Erase device data' }).click(),
    ]);

    await appFrame.waitForFunction(() => window.previewControl !== undefined);
    expect(await appFrame.evaluate(() => window.previewControl.userServices)).toBeNull();
});
