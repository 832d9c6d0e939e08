import { nativeModules } from '../../../tests/support/nativeModules';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { images } from './images';

const { launchImageLibrary } = nativeModules.ImagePicker;
const { createResizedImage } = nativeModules.ImageResizer;
const RESIZE_OPTIONS = { maxEdgePx: 1600, quality: 0.7 };

function mockPickerResult(result) {
    launchImageLibrary.mockImplementation((_options, callback) => callback(result));
}

test('returns the URIs of the picked photos', async () => {
    mockPickerResult({ assets: [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }] });

    expect(await images.pickImages(3)).toEqual(['file:///a.jpg', 'file:///b.jpg']);
});

test('limits the selection to maxCount', async () => {
    mockPickerResult({ didCancel: true });

    await images.pickImages(3);

    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ selectionLimit: 3 });
});

test('returns no URI when the picker is cancelled', async () => {
    mockPickerResult({ didCancel: true });

    expect(await images.pickImages(3)).toEqual([]);
});

test('picks nothing when maxCount is 0', async () => {
    mockPickerResult({ assets: [{ uri: 'file:///a.jpg' }] });

    expect(await images.pickImages(0)).toEqual([]);
});

test('rejects when the picker fails', async () => {
    mockPickerResult({ errorCode: 'others' });

    await expect(images.pickImages(1)).rejects.toMatchObject({ code: ErrorCode.IMAGE_UNREADABLE });
});

test('resizes to a JPEG of quality 70, without upscaling or metadata', async () => {
    createResizedImage.mockResolvedValueOnce({ uri: 'file:///small.jpg', size: 900 });

    const image = await images.resizeImage('file:///a.heic', RESIZE_OPTIONS);

    expect(image).toEqual({ uri: 'file:///small.jpg', sizeBytes: 900 });
    expect(createResizedImage.mock.lastCall).toEqual([
        'file:///a.heic',
        1600,
        1600,
        'JPEG',
        70,
        'contain',
        true,
        0,
        null,
        false,
    ]);
});

test('rejects an undecodable image with IMAGE_UNREADABLE', async () => {
    createResizedImage.mockRejectedValueOnce(new Error('Unable to load source image'));

    await expect(images.resizeImage('file:///a.pdf', RESIZE_OPTIONS)).rejects.toMatchObject({
        code: ErrorCode.IMAGE_UNREADABLE,
    });
});
