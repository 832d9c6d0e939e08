import { once } from 'node:events';
import express from 'express';
import { z } from 'zod';
import { CMMS_PORT, LOOPBACK_HOST } from '../../devConfig.js';
import { createApiRouter } from './apiRouter.js';
import { createControlRouter } from './controlRouter.js';

function sendError(error, request, response, next) {
    if (response.headersSent) {
        next(error);
    } else if (error instanceof z.ZodError) {
        response.status(400).json({ code: 'INVALID_REQUEST', message: z.prettifyError(error) });
    } else {
        const { status = 500, code = 'REQUEST_FAILED', message } = error;
        response.status(status).json({ code, message });
    }
}

/**
 * Starts the stand-in CMMS on the loopback interface.
 *
 * @param {object} options
 * @param {import('./CmmsDatabase.js').CmmsDatabase} options.database
 * @param {(siteId: string, recordsByCollection: object) => Promise<object>} options.importRecords
 * @param {number} [options.port] 0 selects a free port.
 * @returns {Promise<{ url: string, stopServer: () => Promise<void> }>}
 */
export async function startCmmsServer({ database, importRecords, port = CMMS_PORT }) {
    const app = express();
    app.use('/control', createControlRouter(database, importRecords));
    app.use(createApiRouter(database));
    app.use(sendError);

    const server = app.listen(port, LOOPBACK_HOST);
    // Closing an idle connection races with a client that reuses it, so none is closed.
    server.keepAliveTimeout = 0;
    await once(server, 'listening');

    async function stopServer() {
        server.close();
        server.closeAllConnections();
        await once(server, 'close');
    }
    return { url: `http://${LOOPBACK_HOST}:${server.address().port}`, stopServer };
}
