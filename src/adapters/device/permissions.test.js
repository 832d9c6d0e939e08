import { nativeModules } from '../../../tests/support/nativeModules';
import { Platform } from 'react-native';
import { createPermissions } from './permissions';

const { check, request } = nativeModules.RNPermissions;

test.each(['camera', 'notifications'])('reports %s as requestable, then granted', async (name) => {
    const permissions = createPermissions();

    expect(await permissions.checkPermission(name)).toBe('requestable');
    expect(await permissions.requestPermission(name)).toBe('granted');
});

test("requests the platform's camera permission", async () => {
    await createPermissions().requestPermission('camera');

    expect(request).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`);
});

describe('after a request was blocked', () => {
    let permissions;

    beforeEach(async () => {
        permissions = createPermissions();
        request.mockResolvedValueOnce('blocked');
        await permissions.requestPermission('camera');
    });

    test('a check reports blocked although the system says denied', async () => {
        expect(await permissions.checkPermission('camera')).toBe('blocked');
    });

    test('a check sees a grant made in the settings', async () => {
        check.mockResolvedValueOnce('granted');

        expect(await permissions.checkPermission('camera')).toBe('granted');
    });
});
