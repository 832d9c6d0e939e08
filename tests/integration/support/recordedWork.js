import { EntryType } from '@shiftwrench/functions/shared/constants';
import { createTestSite } from '../../support/testSite';
import { signInUser } from './functionsClient';
import { addEntry } from './serverDocuments';

/** Signs in Sam, who has two tasks, and stores 30 minutes and 2 bearings on the first. */
export async function createRecordedWork(siteOptions) {
    const site = await createTestSite({ tasks: [{}, {}], ...siteOptions });
    const session = await signInUser(site.users.sam);
    const entryIds = await Promise.all([
        addEntry(site, EntryType.TIME_ENTRY, { minutes: 30 }),
        addEntry(site, EntryType.PART_USAGE, { partId: site.parts[0].id, quantity: 2 }),
    ]);
    return { site, task: site.tasks[0], session, entryIds };
}

export async function expectSubmittedOnce(site, expectedEntryIds) {
    const submittedEntries = await site.cmms.getSubmittedEntries();
    expect(submittedEntries.map((entry) => entry.id).sort()).toEqual([...expectedEntryIds].sort());
}
