import { getClientAddress } from './requests.js';

test('ignores the X-Forwarded-For values that the client sent', () => {
    const request = { get: () => '198.51.100.7, 192.0.2.1' };

    expect(getClientAddress(request)).toBe('192.0.2.1');
});
