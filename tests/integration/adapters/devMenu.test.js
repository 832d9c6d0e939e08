import { Alert, DevSettings } from 'react-native';
import { FakePushChannel } from '../../../dev/FakePushChannel';
import { addDevMenuItems } from '../../../dev/phone/addDevMenuItems';
import { createTestSite } from '../../support/testSite';
import { createSignedInBackend } from './createSignedInBackend';

jest.mock('react-native', () => ({
    Alert: { alert: jest.fn() },
    DevSettings: { addMenuItem: jest.fn() },
}));

let backend;
let pushChannel;

beforeAll(async () => {
    backend = await createSignedInBackend((await createTestSite()).users.sam);
});

beforeEach(() => {
    jest.clearAllMocks();
    pushChannel = new FakePushChannel({ permissions: { checkPermission: async () => 'granted' } });
    addDevMenuItems({ backend, pushChannel });
});

function pressMenuItem(title) {
    return new Map(DevSettings.addMenuItem.mock.calls).get(title)();
}

test("emits a push for one of the user's tasks", async () => {
    const handler = jest.fn();
    pushChannel.onMessage(handler);
    await pushChannel.register();

    await pressMenuItem('Emit an assignment push');

    expect(handler.mock.calls).toMatchObject([[{ assignments: [{ workOrderNumber: 'WO-1042' }] }]]);
});

test('explains why nothing is emitted while notifications are off', async () => {
    await pressMenuItem('Emit an assignment push');

    expect(Alert.alert).toHaveBeenCalledWith(
        'No push was emitted',
        expect.stringContaining('not registered')
    );
});
