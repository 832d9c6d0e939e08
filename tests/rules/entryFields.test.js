// The rules accept exactly the entry fields that the shared schemas accept.
import {
    Collection,
    EntryType,
    StepType,
    TimeSource,
} from '@shiftwrench/functions/shared/constants';
import { FIELDS_SCHEMA_BY_ENTRY_TYPE } from '@shiftwrench/functions/shared/entrySchemas';
import {
    MAX_CAPTION_LENGTH,
    MAX_COMMENT_LENGTH,
    MAX_MINUTES_PER_ENTRY,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PART_QUANTITY,
    MAX_UNIT_LENGTH,
} from '@shiftwrench/functions/shared/limits';
import { omit } from 'es-toolkit';
import { OWNER } from './support/callers';
import { buildEntry } from './support/documents';
import {
    BOOLEAN_SAMPLES,
    DATE_SAMPLES,
    ID_SAMPLES,
    READING_SAMPLES,
    TIMESTAMP_SAMPLES,
    buildEnumSamples,
    buildFieldCases,
    buildSamples,
    buildTextSamples,
} from './support/fieldSamples';
import { DENIED, attemptCreate, setUpRulesEnvironment } from './support/rulesEnvironment';

const NAME_SAMPLES = buildTextSamples(MAX_NAME_LENGTH);
const UNIT_SAMPLES = buildTextSamples(MAX_UNIT_LENGTH);

const PHOTO_SAMPLES = {
    remoteKey: NAME_SAMPLES,
    caption: buildTextSamples(MAX_CAPTION_LENGTH),
    takenAt: TIMESTAMP_SAMPLES,
};

/** Text whose lengths in bytes, UTF-16 code units, code points and graphemes differ. */
const UNICODE_COMMENT_SAMPLES = {
    'accented letters at the limit': 'é'.repeat(MAX_COMMENT_LENGTH),
    'CJK characters at the limit': '泵'.repeat(MAX_COMMENT_LENGTH),
    'combining accents at the limit': 'e'.padEnd(MAX_COMMENT_LENGTH, '\u0301e'),
    'combining accents over the limit': 'e'.padEnd(MAX_COMMENT_LENGTH + 1, '\u0301e'),
    'emoji over the limit': '🔧'.repeat(MAX_COMMENT_LENGTH + 1),
    'several lines at the limit': 'a'.padEnd(MAX_COMMENT_LENGTH - 1, '\r\n') + 'a',
    'several lines over the limit': 'a'.padEnd(MAX_COMMENT_LENGTH, '\r\n') + 'a',
    'only Unicode whitespace': '\u00a0\u3000\ufeff\v\n',
    'only a control character': '\u001d',
};

const SAMPLES_BY_ENTRY_TYPE = {
    [EntryType.TIME_ENTRY]: {
        start: TIMESTAMP_SAMPLES,
        end: TIMESTAMP_SAMPLES,
        minutes: buildSamples(0, 1, 1.5, MAX_MINUTES_PER_ENTRY, MAX_MINUTES_PER_ENTRY + 1, '30'),
        source: buildEnumSamples(TimeSource),
        workDate: DATE_SAMPLES,
    },
    [EntryType.PART_USAGE]: {
        partId: ID_SAMPLES,
        partNumber: NAME_SAMPLES,
        unit: UNIT_SAMPLES,
        quantity: buildSamples(-1, 0, 0.001, MAX_PART_QUANTITY, MAX_PART_QUANTITY + 0.5, NaN, '2'),
        scanned: BOOLEAN_SAMPLES,
    },
    [EntryType.PHOTO]: PHOTO_SAMPLES,
    [EntryType.COMMENT]: {
        text: { ...buildTextSamples(MAX_COMMENT_LENGTH), ...UNICODE_COMMENT_SAMPLES },
    },
    [EntryType.SIGNATURE]: {
        signerName: NAME_SAMPLES,
        remoteKey: NAME_SAMPLES,
        signedAt: TIMESTAMP_SAMPLES,
    },
    [EntryType.CHECKLIST_ANSWER]: {
        stepId: ID_SAMPLES,
        stepLabel: NAME_SAMPLES,
        stepType: buildEnumSamples(StepType),
        unit: UNIT_SAMPLES,
        value: {
            ...BOOLEAN_SAMPLES,
            ...READING_SAMPLES,
            ...buildTextSamples(MAX_NOTE_LENGTH),
            'a list': ['pass'],
        },
        answeredAt: TIMESTAMP_SAMPLES,
    },
    [EntryType.METER_READING]: {
        assetId: ID_SAMPLES,
        name: NAME_SAMPLES,
        value: READING_SAMPLES,
        unit: UNIT_SAMPLES,
        readAt: TIMESTAMP_SAMPLES,
    },
    [EntryType.REPORT_PHOTO]: { ...PHOTO_SAMPLES, reportId: ID_SAMPLES },
};

setUpRulesEnvironment();

describe.each(Object.entries(FIELDS_SCHEMA_BY_ENTRY_TYPE))('a new %s', (type, schema) => {
    const fieldCases = buildFieldCases(schema, SAMPLES_BY_ENTRY_TYPE[type]);

    test.each(fieldCases)(
        'whose $field is $label is $expected',
        async ({ field, value, expected }) => {
            const entry = buildEntry({ type, [field]: value });

            expect(await attemptCreate(OWNER, Collection.TASK_ENTRIES, entry)).toBe(expected);
        }
    );

    test.each(Object.keys(schema.shape))('without %s is denied', async (field) => {
        const entry = omit(buildEntry({ type }), [field]);

        expect(await attemptCreate(OWNER, Collection.TASK_ENTRIES, entry)).toBe(DENIED);
    });

    test('with a field outside its schema is denied', async () => {
        const entry = buildEntry({ type, localUri: 'file:///photo.jpg' });

        expect(await attemptCreate(OWNER, Collection.TASK_ENTRIES, entry)).toBe(DENIED);
    });
});
