import { buildTask } from '../../tests/support/builders';
import { createTestServices } from '../../tests/support/createTestServices';
import * as taskListRow from '../domain/taskListRow';
import { selectQueuedTaskRows } from '../store/selectors/taskLists';

afterEach(() => jest.restoreAllMocks());

test("loading the stored catalog builds the queue's rows before the queue lists them", async () => {
    const device = await createTestServices({ tasks: [buildTask({ assigneeId: null })] });
    await device.sessionService.restoreSession();
    const buildSpy = jest.spyOn(taskListRow, 'buildTaskRow');
    let lateBuildCount = 0;
    device.store.subscribe((state) => {
        buildSpy.mockClear();
        selectQueuedTaskRows(state);
        lateBuildCount += buildSpy.mock.calls.length;
    });

    await device.catalogService.loadCatalog();

    expect(selectQueuedTaskRows(device.getState())).toHaveLength(1);
    expect(lateBuildCount).toBe(0);
});
