import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { RECORD_SCHEMA_BY_COLLECTION } from './recordSchemas.js';

const OPEN_API_PATH = path.join(__dirname, '../../docs/cmms-api.openapi.yaml');

const { schemas } = parse(readFileSync(OPEN_API_PATH, 'utf8')).components;

describe.each(Object.entries(RECORD_SCHEMA_BY_COLLECTION))('%s', (collection, { shape }) => {
    const schemaName = path.basename(schemas.Import.properties[collection].items.$ref);
    const documentedSchemas = [schemas.Record, schemas[schemaName]];

    test('has the fields that the OpenAPI document lists', () => {
        const expectedFields = documentedSchemas.flatMap(({ properties }) =>
            Object.keys(properties)
        );

        expect(Object.keys(shape)).toEqual(expectedFields);
    });

    test('requires the fields that the OpenAPI document requires', () => {
        const isRequired = (field) => !shape[field].safeParse(undefined).success;
        const expectedFields = documentedSchemas.flatMap(({ required }) => required);

        expect(Object.keys(shape).filter(isRequired)).toEqual(expectedFields);
    });
});
