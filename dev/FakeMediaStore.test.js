import { FakeMediaStore } from './FakeMediaStore';

jest.useFakeTimers();

test('stores a file under a fake key only after delayMs', async () => {
    const files = { copyFile: jest.fn() };
    const upload = new FakeMediaStore({ files, delayMs: 5000 }).put('file:///media/e1.jpg');

    await jest.advanceTimersByTimeAsync(4999);
    expect(files.copyFile).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(await upload).toBe('fake/e1.jpg');
});
