import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { MAX_MEDIA_BYTES } from '@shiftwrench/functions/shared/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RouteName } from '../../src/config/routeNames';
import { ALEX } from '../support/builders';
import { createTaskDevice, TASK_ID } from '../support/createTaskDevice';
import {
    addPhoto,
    addSignature,
    buildPhoto,
    getEntries,
    listCapturedFiles,
    storeRemoteFile,
} from '../support/mediaEntries';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { buildJpegBytes } from '../support/sampleImages';

const CAPTION_FIELD = 'Caption for the last photo';
const PHOTO_LIMIT_MESSAGE = 'The limit is 20 photos. Delete one to make room.';

let device;

beforeEach(async () => {
    device = await createTaskDevice();
});

const openTaskRoute = (routeName) => renderApp(device, routeName, { taskId: TASK_ID });
const openViewer = (entryId) => renderApp(device, RouteName.MEDIA_VIEWER, { entryId });
const getPhotos = () => getEntries(device, EntryType.PHOTO);
const getThumbnailUris = () =>
    screen.getAllByTestId('media-thumbnail').map(({ props }) => props.source.uri);
const addPhotos = (photoCount) =>
    Promise.all(
        range(photoCount).map((index) => addPhoto(device, { caption: `View ${index + 1}` }))
    );

async function takePhoto() {
    await pressButton('Take photo');
    device.clock.advanceSeconds(1);
}

function pickFiles(...fileContents) {
    device.images.pickImages.mockResolvedValue(
        fileContents.map((bytes) => device.files.createCacheFile(bytes))
    );
    return pressButton('Choose from your photos');
}

function fireTestEvent(testId, eventName, nativeEvent) {
    return runAndSettle(() => fireEvent(screen.getByTestId(testId), eventName, { nativeEvent }));
}

describe('taking photos', () => {
    test.each([
        [1, 3],
        [3, 5],
    ])('%d photos take %d taps from Task detail and back', async (photoCount, tapCount) => {
        const { navigationRef } = await openTaskRoute(RouteName.TASK_DETAIL);

        for (const buttonName of ['Photo', ...Array(tapCount - 2).fill('Take photo'), 'Done']) {
            await pressButton(buttonName);
            device.clock.advanceSeconds(1);
        }

        expect(navigationRef.getCurrentRoute().name).toBe(RouteName.TASK_DETAIL);
        expect(screen.getAllByRole('button', { name: /^Photo \d, Waiting to send$/ })).toHaveLength(
            photoCount
        );
    });

    test('a double tap on the shutter takes one photo', async () => {
        await openTaskRoute(RouteName.PHOTO_CAPTURE);

        await pressButton('Take photo');
        device.clock.advanceSeconds(0.1);
        await pressButton('Take photo');

        expect(getPhotos()).toHaveLength(1);
    });

    test.each(['Take photo', 'Done'])('"%s" saves the caption of the last photo', async (name) => {
        await openTaskRoute(RouteName.PHOTO_CAPTURE);
        await takePhoto();
        await typeText(CAPTION_FIELD, 'Before');

        await pressButton(name);

        await waitFor(() => expect(getPhotos()[0].caption).toBe('Before'));
    });

    test('the light button turns the torch on', async () => {
        await openTaskRoute(RouteName.PHOTO_CAPTURE);

        await pressButton('Turn the light on');

        expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
    });

    test("a problem report's photo is not added to a task", async () => {
        await renderApp(device, RouteName.PHOTO_CAPTURE, { reportId: 'report-1' });

        await takePhoto();

        expect(getEntries(device, EntryType.REPORT_PHOTO, 'report-1')).toMatchObject([
            { taskId: null },
        ]);
    });

    test('the 20th photo disables the shutter and states the limit', async () => {
        await addPhotos(19);
        await openTaskRoute(RouteName.PHOTO_CAPTURE);

        await takePhoto();

        expect(screen.getByText(PHOTO_LIMIT_MESSAGE)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    });

    test('a full disk is reported', async () => {
        await openTaskRoute(RouteName.PHOTO_CAPTURE);
        device.storage.isFull = true;

        await takePhoto();

        expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    });

    test('a denied camera offers the settings', async () => {
        device.permissions.statusByName.camera = 'blocked';
        await openTaskRoute(RouteName.PHOTO_CAPTURE);

        await pressButton('Open settings');

        expect(screen.getByText('Enable camera in settings')).toBeOnTheScreen();
        expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
    });
});

describe('picking photos', () => {
    test.each([
        ['blocked', 'Enable camera in settings'],
        ['unavailable', 'No camera available'],
    ])('works while the camera is %s', async (status, title) => {
        device.permissions.statusByName.camera = status;
        await openTaskRoute(RouteName.PHOTO_CAPTURE);
        await screen.findByText(title);

        await pickFiles(buildJpegBytes('left'), buildJpegBytes('right'));

        expect(screen.getByText('Photos · 2 of 20')).toBeOnTheScreen();
    });

    test.each([
        [
            'an unreadable image',
            () => Buffer.alloc(0),
            'That image could not be read. Try another one.',
        ],
        [
            'a file of another type',
            () => Buffer.from('%PDF-1.7'),
            'That image could not be read. Try another one.',
        ],
        [
            'a file over 10 MB',
            () => buildJpegBytes(Buffer.alloc(MAX_MEDIA_BYTES)),
            'The file is larger than 10 MB.',
        ],
    ])('refuses %s and keeps the other photo', async (_, buildBytes, cause) => {
        await openTaskRoute(RouteName.PHOTO_CAPTURE);
        await screen.findByTestId('camera');

        await pickFiles(buildBytes(), buildJpegBytes());

        expect(screen.getByText(`1 of 2 photos could not be added. ${cause}`)).toBeOnTheScreen();
        expect(getPhotos()).toHaveLength(1);
    });

    test('refuses a 21st photo from a picker that ignores its limit', async () => {
        await addPhotos(19);
        await openTaskRoute(RouteName.PHOTO_CAPTURE);
        await screen.findByTestId('camera');

        await pickFiles(buildJpegBytes(), buildJpegBytes());

        expect(device.images.pickImages).toHaveBeenCalledWith(1);
        expect(
            screen.getByText(`1 of 2 photos could not be added. ${PHOTO_LIMIT_MESSAGE}`)
        ).toBeOnTheScreen();
    });
});

describe('after a restart', () => {
    test.each([
        ['the system purged the cache', (files) => files.purgeCacheDirectory()],
        [
            'an update moved the documents directory',
            (files) => files.moveDocumentsDirectory('file:///container-2/'),
        ],
    ])('a photo and a signature display when %s', async (_, changeFiles) => {
        await addPhoto(device);
        await addSignature(device);
        changeFiles(device.files);

        await device.restartApp();
        await openTaskRoute(RouteName.TASK_DETAIL);

        await waitFor(() =>
            expect(getThumbnailUris().map((uri) => device.files.bytesByUri.has(uri))).toEqual([
                true,
                true,
            ])
        );
    });
});

describe('viewer', () => {
    test('Next shows the photo after the pressed one', async () => {
        await addPhotos(3);
        await openTaskRoute(RouteName.TASK_DETAIL);
        await pressButton(/^Photo 2,/);

        await pressButton('Next');

        expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
        expect(await screen.findByRole('img', { name: 'View 3' })).toBeOnTheScreen();
    });

    test('a swipe shows the next caption', async () => {
        const [entryId] = await addPhotos(2);
        await openViewer(entryId);
        await fireTestEvent('media-pager', 'layout', { layout: { width: 390, height: 600 } });

        await fireTestEvent('media-pages', 'scroll', { contentOffset: { x: 390 } });

        expect(screen.getByText('View 2')).toBeOnTheScreen();
    });

    test('a zoomed photo does not page on a drag', async () => {
        await openViewer(await addPhoto(device));

        await pressButton('Zoom in');

        expect(screen.getByTestId('media-pages')).toHaveProp('scrollEnabled', false);
    });

    test('edits a caption', async () => {
        await openViewer(await addPhoto(device));

        await pressButton('Add caption');
        await typeText('Caption', 'Pitted race');
        await pressButton('Save caption');

        expect(screen.getByText('Pitted race')).toBeOnTheScreen();
    });

    test('deleting a photo shows its neighbor', async () => {
        const [entryId] = await addPhotos(2);
        await openViewer(entryId);

        await pressButton('Delete');
        await pressButton('Delete photo');

        expect(screen.getByText('View 2')).toBeOnTheScreen();
    });

    test('deleting a photo removes its file', async () => {
        await openViewer(await addPhoto(device));

        await pressButton('Delete');
        await pressButton('Delete photo');

        expect(await listCapturedFiles(device)).toEqual([]);
    });

    test('a failed transfer states its cause and opens Sync status', async () => {
        const entryId = await addPhoto(device);
        device.backend.commitWrites.mockResolvedValue();
        device.mediaStore.shouldFail = true;
        device.serverService.setConnected(true);
        await device.syncService.pushChanges();
        const { navigationRef } = await openViewer(entryId);

        await pressButton(/The transfer was interrupted/);

        expect(navigationRef.getCurrentRoute().name).toBe(RouteName.SYNC_STATUS);
    });

    test('says so when the photo no longer exists', async () => {
        await openViewer('missing-entry');

        expect(screen.getByText('This image was deleted')).toBeOnTheScreen();
    });
});

describe("a colleague's photo", () => {
    async function openColleaguePhoto(remoteKey) {
        const photo = buildPhoto({ authorId: ALEX.id, caption: 'Guard', remoteKey });
        await device.snapshotService.storeDocuments(Collection.TASK_ENTRIES, [photo]);
        await openViewer(photo.id);
    }

    test('is named and read-only', async () => {
        await openColleaguePhoto(null);

        expect(await screen.findByText(/^Alex Novak · /)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Delete|caption/ })).toBeNull();
    });

    test('says that its file has not been sent', async () => {
        await openColleaguePhoto(null);

        expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
    });

    test('loads when the connection is back', async () => {
        await openColleaguePhoto(await storeRemoteFile(device));
        await screen.findByText('You are offline');

        await runAndSettle(() => device.serverService.setConnected(true));

        expect(await screen.findByRole('img', { name: 'Guard' })).toBeOnTheScreen();
    });

    test('can be loaded again after a failed download', async () => {
        const remoteKey = await storeRemoteFile(device);
        device.serverService.setConnected(true);
        device.mediaStore.shouldFail = true;
        await openColleaguePhoto(remoteKey);
        await screen.findByText('The image did not load');
        device.mediaStore.shouldFail = false;

        await pressButton('Try again');

        expect(await screen.findByRole('img', { name: 'Guard' })).toBeOnTheScreen();
    });
});
