// Runs an empty stand-in CMMS as a child process of Jest, and stops with its parent.
import { CmmsDatabase } from './server/CmmsDatabase.js';
import { importRecords } from './server/importRecords.js';
import { startCmmsServer } from './server/startCmmsServer.js';

process.on('disconnect', () => process.exit());

await startCmmsServer({ database: new CmmsDatabase(), importRecords });
process.send('listening');
