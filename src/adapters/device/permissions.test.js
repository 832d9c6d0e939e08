import { nativeModules } from '../../../tests/support/nativeModules';
import { Platform } from 'react-native';
import { createPermissions } from './permissions';

const { check, request } = nativeModules.RNPermissions;

describe.each(['camera', 'notifications'])('%s', (name) => {
    test('is requestable before the first request', async () => {
        expect(await createPermissions().checkPermission(name)).toBe('requestable');
    });

    test('is granted when the user accepts the request', async () => {
        expect(await createPermissions().requestPermission(name)).toBe('granted');
    });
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

    test('a check reports blocked although the system returns denied', async () => {
        expect(await permissions.checkPermission('camera')).toBe('blocked');
    });

    test('a check reports a grant made in the settings', async () => {
        check.mockResolvedValueOnce('granted');

        expect(await permissions.checkPermission('camera')).toBe('granted');
    });
});
