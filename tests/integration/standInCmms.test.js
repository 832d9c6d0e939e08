import { createDemoTestSite, createTestSite } from '../support/testSite';

test('importing the demo plant again writes nothing', async () => {
    const { cmms } = await createDemoTestSite();

    const { writtenCount, skippedCount } = await cmms.importAllRecords();

    expect(writtenCount).toBe(0);
    expect(skippedCount).toBeGreaterThan(1000);
});

test('a change that importRecords refuses rejects with the invalid field', async () => {
    const { cmms, tasks } = await createTestSite();

    const savePromise = cmms.saveRecord('tasks', { id: tasks[0].id, dueDate: 'tomorrow' });

    await expect(savePromise).rejects.toThrow('dueDate');
});
