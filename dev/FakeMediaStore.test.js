import { FakeMediaStore } from './FakeMediaStore';

const LOCAL_URI = 'file:///media/entry-1.jpg';

jest.useFakeTimers();

test('returns a key under "fake/"', async () => {
    const mediaStore = new FakeMediaStore({ files: { copyFile: jest.fn() } });

    expect(await mediaStore.put(LOCAL_URI)).toBe('fake/entry-1.jpg');
});

test('stores a file only after delayMs', async () => {
    const files = { copyFile: jest.fn() };
    new FakeMediaStore({ files, delayMs: 5000 }).put(LOCAL_URI);

    await jest.advanceTimersByTimeAsync(4999);
    expect(files.copyFile).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(files.copyFile).toHaveBeenCalledWith(LOCAL_URI, 'tmp/fake/entry-1.jpg');
});
