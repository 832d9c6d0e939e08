import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { createTestServices } from '../../tests/support/createTestServices';
import { selectDraftText } from '../store/selectors/drafts';

const DRAFT_ID = 'comment-task-1';

test('the latest values of a draft survive a restart', async () => {
    const device = await createTestServices();
    await Promise.all(
        ['O', 'Oil', 'Oil leak'].map((text) => device.draftService.saveDraft(DRAFT_ID, { text }))
    );

    await device.restartApp();

    expect(selectDraftText(device.getState(), DRAFT_ID)).toBe('Oil leak');
});

test('a draft id may contain the separator of storage keys', async () => {
    const device = await createTestServices();
    await device.draftService.saveDraft('meter-vibration-mm/s', { text: '7.4' });

    await device.restartApp();

    expect(selectDraftText(device.getState(), 'meter-vibration-mm/s')).toBe('7.4');
});

test('a removed draft stays removed after a restart', async () => {
    const device = await createTestServices();
    await device.draftService.saveDraft(DRAFT_ID, { text: 'Oil leak' });

    await device.draftService.removeDraft(DRAFT_ID);
    await device.restartApp();

    expect(device.getState().drafts.getAll()).toEqual([]);
});

test('a draft is not queued for the server', async () => {
    const device = await createTestServices();

    await device.draftService.saveDraft(DRAFT_ID, { text: 'Oil leak' });

    expect(device.getState().outbox.getAll()).toEqual([]);
});

test('a full disk rejects the write and keeps the earlier draft', async () => {
    const device = await createTestServices();
    await device.draftService.saveDraft(DRAFT_ID, { text: 'Oil' });
    device.storage.isFull = true;

    await expect(
        device.draftService.saveDraft(DRAFT_ID, { text: 'Oil leak' })
    ).rejects.toMatchObject({ code: ErrorCode.STORAGE_WRITE_FAILED });

    expect(selectDraftText(device.getState(), DRAFT_ID)).toBe('Oil');
});
