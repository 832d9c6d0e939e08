import { nativeModules } from '../../../tests/support/nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createConnectivity } from './connectivity';

const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Unexpected request'));

test('checks the connection without a request', async () => {
    expect(await createConnectivity().checkIsConnected()).toBe(true);
    expect(fetchSpy).not.toHaveBeenCalled();
});

test('treats an unknown state as connected', async () => {
    const connectivity = createConnectivity();
    nativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
        type: 'unknown',
        isConnected: null,
    });

    expect(await connectivity.checkIsConnected()).toBe(true);
});

test('notifies a subscriber when the connection is lost', () => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });

    expect(listener).toHaveBeenLastCalledWith(false);
});
