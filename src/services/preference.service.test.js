import { createTestServices } from '../../tests/support/createTestServices';
import { selectPreference, selectPreferences } from '../store/selectors/preferences';

test('keeps two simultaneous changes across a restart', async () => {
    const device = await createTestServices();

    await Promise.all([
        device.preferenceService.updatePreferences({ appearance: 'dark' }),
        device.preferenceService.updatePreferences({ areNotificationsEnabled: false }),
    ]);
    await device.restartApp();

    expect(selectPreferences(device.getState())).toMatchObject({
        appearance: 'dark',
        areNotificationsEnabled: false,
    });
});

test('keeps the previous value when storage is full', async () => {
    const device = await createTestServices();
    device.storage.isFull = true;

    await expect(
        device.preferenceService.updatePreferences({ appearance: 'dark' })
    ).rejects.toThrow();

    expect(selectPreference(device.getState(), 'appearance')).toBe('system');
});
