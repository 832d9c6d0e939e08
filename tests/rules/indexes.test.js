// firestore.indexes.json serves every query of the app and of the functions.
import { readFileSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { intersection, partition } from 'es-toolkit';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { ServerCollection } from '../../functions/database/documents';
import { APP_QUERY_CASES } from './support/appQueries';
import { buildCompositeIndex } from './support/indexCoverage';

const FUNCTIONS_DIRECTORY = resolve(__dirname, '../../functions');
const COLLECTION_BY_CONSTANT = { ...Collection, ...ServerCollection };

function getExemptFields(collectionName) {
    return fieldOverrides
        .filter((override) => override.collectionGroup === collectionName)
        .map((override) => override.fieldPath);
}

function readFunctionSources() {
    return readdirSync(FUNCTIONS_DIRECTORY, { recursive: true })
        .filter((path) => path.endsWith('.js') && !/node_modules|\.test\.js$/.test(path))
        .map((path) => ({ path, source: readFileSync(join(FUNCTIONS_DIRECTORY, path), 'utf8') }));
}

function extractQueryCalls({ path, source }) {
    const calls = source.matchAll(/(?<!function )findDocuments\(\s*([\w.]+),([^;]*)/g);
    return [...calls].map(([, collectionArgument, otherArguments]) => ({
        path,
        collectionName: COLLECTION_BY_CONSTANT[collectionArgument.split('.').at(-1)],
        identifiers: otherArguments.match(/\w+/g),
    }));
}

describe("the app's queries", () => {
    const [compositeCases, singleFieldCases] = partition(
        APP_QUERY_CASES.map((queryCase) => ({
            ...queryCase,
            requiredIndex: buildCompositeIndex(queryCase.collectionName, queryCase.query),
        })),
        ({ requiredIndex }) => requiredIndex !== null
    );

    test.each(compositeCases)(
        '$builderName on $collectionName has its composite index',
        ({ requiredIndex }) => {
            expect(indexes).toContainEqual(requiredIndex);
        }
    );

    test.each(singleFieldCases)(
        '$builderName on $collectionName filters on no exempt field',
        ({ collectionName, query }) => {
            const filterFields = query.filters.map(([field]) => field);

            expect(intersection(filterFields, getExemptFields(collectionName))).toEqual([]);
        }
    );

    test('use every composite index', () => {
        const requiredIndexes = compositeCases.map(({ requiredIndex }) => requiredIndex);

        expect(requiredIndexes).toEqual(expect.arrayContaining(indexes));
    });
});

describe("the functions' queries", () => {
    const sources = readFunctionSources();

    test('are all built by findDocuments, which has only equality filters and no order', () => {
        const constraintCalls = sources.flatMap(({ path, source }) =>
            [...source.matchAll(/\.(where|orderBy|collectionGroup)\(/g)].map(([, method]) => ({
                path,
                method,
            }))
        );

        expect(constraintCalls).toEqual([
            { path: join('database', 'documents.js'), method: 'where' },
        ]);
    });

    test.each(sources.flatMap(extractQueryCalls))(
        'on $collectionName in $path name no exempt field',
        ({ collectionName, identifiers }) => {
            expect(collectionName).toBeDefined();
            expect(intersection(identifiers, getExemptFields(collectionName))).toEqual([]);
        }
    );
});

test('every exemption is on a known collection', () => {
    const exemptCollections = fieldOverrides.map((override) => override.collectionGroup);

    expect(Object.values(COLLECTION_BY_CONSTANT)).toEqual(
        expect.arrayContaining(exemptCollections)
    );
});
