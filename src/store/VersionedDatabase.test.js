import { range } from 'es-toolkit';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MemoryStorage } from '../../tests/support/MemoryStorage';
import { VersionedDatabase } from './VersionedDatabase';

const DATABASE_NAME = 'test';
const TRUNCATED_JSON = '{"minutes":3';

let storage;

beforeEach(() => {
    storage = new MemoryStorage();
});

function storeTexts(textsByKey) {
    Object.entries(textsByKey).forEach(([key, text]) =>
        storage.getValues(DATABASE_NAME).set(key, text)
    );
}

const getStoredTexts = () => Object.fromEntries(storage.getValues(DATABASE_NAME));

async function openDatabase(migrations) {
    const options = { keys: [], migrations };
    const { database } = await VersionedDatabase.open(storage, DATABASE_NAME, options);
    return database;
}

async function loadValues(options) {
    const { valuesByKey } = await VersionedDatabase.open(storage, DATABASE_NAME, options);
    return Object.fromEntries(valuesByKey);
}

describe('migrations', () => {
    const buildMigration = (suffix) => async (database) => ({
        log: (await database.readValues(['log'])).get('log') + suffix,
    });
    const migrations = [' to 2', ' to 3', ' to 4'].map(buildMigration);

    test('a new database gets the current version with its first write', async () => {
        const database = await openDatabase(migrations);

        await database.writeValues({ timer: 1 });

        expect(getStoredTexts()).toEqual({ schemaVersion: '4', timer: '1' });
    });

    test('run in order from the stored version, each in one write with its version', async () => {
        storeTexts({ schemaVersion: '2', log: '"2"' });

        await openDatabase(migrations);

        expect(storage.writes.map((write) => write.valuesByKey)).toEqual([
            { schemaVersion: '3', log: '"2 to 3"' },
            { schemaVersion: '4', log: '"2 to 3 to 4"' },
        ]);
    });

    test('open resolves to the migrated values', async () => {
        storeTexts({ schemaVersion: '3', log: '"3"' });

        expect(await loadValues({ migrations })).toEqual({ log: '3 to 4' });
    });

    test('a migration that could not be stored applies once at the next start', async () => {
        storeTexts({ schemaVersion: '3', log: '"3"' });
        storage.isFull = true;
        await expect(openDatabase(migrations)).rejects.toMatchObject({
            code: ErrorCode.STORAGE_WRITE_FAILED,
        });
        storage.isFull = false;

        await openDatabase(migrations);

        expect(getStoredTexts()).toEqual({ schemaVersion: '4', log: '"3 to 4"' });
    });

    test.each(['5', '0', '1.5', 'not a number'])(
        'schemaVersion "%s" is refused without a write',
        async (schemaVersion) => {
            storeTexts({ schemaVersion });

            await expect(openDatabase(migrations)).rejects.toMatchObject({
                code: ErrorCode.STORAGE_VERSION_UNSUPPORTED,
            });
            expect(storage.writes).toEqual([]);
        }
    );
});

describe('an unreadable value', () => {
    beforeEach(() => storeTexts({ schemaVersion: '1', timer: TRUNCATED_JSON, draft: '"kept"' }));

    async function overwriteTimer() {
        const database = await openDatabase();
        await database.readValues(['timer']);
        await database.writeValues({ timer: 1 });
    }

    test('is reported', async () => {
        const database = await openDatabase();

        await database.readValues(['timer', 'draft']);

        expect([...database.unreadableKeys]).toEqual(['timer']);
    });

    test('does not prevent the others from loading, even on a full disk', async () => {
        storage.isFull = true;

        expect(await loadValues()).toEqual({ draft: 'kept' });
    });

    test('is copied by the write that replaces it', async () => {
        await overwriteTimer();

        expect(storage.writes).toMatchObject([
            { valuesByKey: { 'unreadable/timer': TRUNCATED_JSON, timer: '1' } },
        ]);
    });

    test('is still reported after it was replaced', async () => {
        await overwriteTimer();
        const database = await openDatabase();

        expect(await database.listKeys()).toEqual(['timer', 'draft']);
        expect([...database.unreadableKeys]).toEqual(['timer']);
    });
});

test('open reads only the given keys', async () => {
    storeTexts({ schemaVersion: '1', draft: '1', timer: '2' });

    expect(await loadValues({ keys: ['timer'] })).toEqual({ timer: 2 });
});

test('a failed read rejects instead of looking empty', async () => {
    storage.openDatabase = () => ({ getMany: () => Promise.reject(new Error('disk I/O error')) });

    await expect(openDatabase()).rejects.toMatchObject({ code: ErrorCode.STORAGE_UNREADABLE });
});

test('reads more keys than one storage call allows', async () => {
    storeTexts(Object.fromEntries(range(1200).map((index) => [`key-${index}`, '1'])));
    const database = await openDatabase();

    expect((await database.readValues(await database.listKeys())).size).toBe(1200);
});

test('removeNullKeys deletes only the keys that are still null', async () => {
    const database = await openDatabase();
    await database.writeValues({ draft: null, timer: null });
    await database.writeValues({ timer: 1 });

    await database.removeNullKeys();

    expect(await database.listKeys()).toEqual(['timer']);
});
