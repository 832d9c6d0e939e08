// The API with which tests and the preview's panel inspect and change the stand-in CMMS.
// CmmsControlClient documents each operation.
import { randomUUID } from 'node:crypto';
import { mapValues, pick } from 'es-toolkit';
import express from 'express';
import { buildDemoSite } from '../demo/buildDemoSite.js';
import { HttpError } from './HttpError.js';
import {
    collectionSchema,
    demoSiteSchema,
    faultSchema,
    recordChangesSchema,
    siteSchema,
    userMoveSchema,
} from './requestSchemas.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The control API has no credentials, so pages from other origins must not reach it. */
function allowLoopbackOrigins(request, response, next) {
    const origin = request.get('Origin') ?? `http://${request.host}`;
    if (!LOOPBACK_HOSTNAMES.includes(URL.parse(origin)?.hostname)) {
        throw new HttpError(403, 'ORIGIN_FORBIDDEN', 'The origin is not a loopback address');
    }
    response.set({
        'Access-Control-Allow-Origin': origin,
        'Access-Control-Allow-Methods': 'GET, POST, DELETE',
        'Access-Control-Allow-Headers': 'Content-Type',
        'Cache-Control': 'no-store',
    });
    if (request.method === 'OPTIONS') {
        response.sendStatus(204);
    } else {
        next();
    }
}

function createSiteRouter(database, importRecords) {
    const router = express.Router({ mergeParams: true });
    const addRoute = (method, path, getResult) =>
        router[method](path, async (request, response) => {
            const result = await getResult(database.getSite(request.params.siteId), request);
            response.json(result ?? {});
        });

    addRoute('get', '/records/:collection', (site, { params }) =>
        site.listRecords(collectionSchema.parse(params.collection))
    );
    addRoute('post', '/records', async (site, { body }) => {
        const { records, shouldImport } = recordChangesSchema.parse(body);
        const savedRecords = mapValues(records, (changes, collection) =>
            changes.map((fields) => site.saveRecord(collection, fields))
        );
        if (shouldImport) {
            await importRecords(site.siteId, savedRecords);
        }
        return savedRecords;
    });
    addRoute('post', '/user-moves', (site, { body }) => {
        const { userId, destinationSiteId } = userMoveSchema.parse(body);
        const user = site.findRecord('users', userId);
        if (!user) {
            throw new HttpError(404, 'USER_NOT_FOUND', `User "${userId}" is not at this site`);
        }
        const movedUser = site.moveUser(user, database.getSite(destinationSiteId));
        return importRecords(destinationSiteId, { users: [movedUser] });
    });
    addRoute('post', '/imports', (site) => importRecords(site.siteId, site.listAllRecords()));

    addRoute('get', '/submissions', (site) => [...site.submissionByKey.values()]);
    addRoute('get', '/attachments', (site) =>
        [...site.attachmentByFileName].map(([fileName, attachment]) => ({
            ...attachment,
            fileName,
            byteCount: Buffer.byteLength(attachment.base64, 'base64'),
        }))
    );
    addRoute('get', '/requests', (site) => site.requestLog);

    addRoute('post', '/faults', (site, { body }) => site.faults.addFault(faultSchema.parse(body)));
    addRoute('delete', '/faults', (site) => site.faults.clearFaults());
    return router;
}

export function createControlRouter(database, importRecords) {
    async function createSite(siteData) {
        const site = database.addSite(siteData);
        await importRecords(site.siteId, site.listAllRecords());
        return siteData;
    }

    const router = express.Router();
    router.use(allowLoopbackOrigins, express.json({ limit: '50mb' }));

    router.get('/data-set', (request, response) => {
        const sites = database.listSites().map((site) => pick(site, ['siteId', 'siteName']));
        response.json({ dataSetId: database.dataSetId, sites });
    });
    router.post('/sites', async (request, response) => {
        response.json(await createSite(siteSchema.parse(request.body)));
    });
    router.post('/demo-sites', async (request, response) => {
        const { today } = demoSiteSchema.parse(request.body);
        const idPrefix = `${randomUUID().slice(0, 8)}-`;
        response.json(await createSite(buildDemoSite({ today, idPrefix })));
    });
    router.use('/sites/:siteId', createSiteRouter(database, importRecords));
    return router;
}
