import { WorkOrderStatus } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';
import { useDeviceSettings } from '../deviceSettings.js';
import { assignNewTask, emitPush, findColleague, startOutage } from './cmmsCommands.js';
import CommandButton from './CommandButton.js';
import Section from './Section.js';

const MAX_OPTION_COUNT = 200;
const SAVED_TEXT = 'Saved. The app sees it at its next sync.';

const CmmsSection = ({ site }) => {
    const { cmms, tasks, userId } = site;
    const usesReleaseAdapters = useDeviceSettings((settings) => settings.usesReleaseAdapters);
    const [taskId, setTaskId] = useState(tasks.find(({ assigneeId }) => assigneeId === userId)?.id);
    const task = tasks.find(({ id }) => id === taskId) ?? tasks[0];
    if (!task) {
        return null;
    }
    const colleague = findColleague(site, task);
    const isOpen = task.workOrder.status === WorkOrderStatus.OPEN;

    const handleAssign = async () => {
        const newTask = await assignNewTask(site, task);
        // PollingPushChannel reads the server's own notification.
        if (!usesReleaseAdapters) {
            await emitPush(newTask);
        }
    };

    const handlePush = async () => {
        if (!(await emitPush(task))) {
            throw new Error(
                'Not delivered. Turn on Notifications in the app’s Settings, then sync.'
            );
        }
    };

    const toggleWorkOrder = () =>
        isOpen ? cmms.closeWorkOrder(task.workOrderId) : cmms.reopenWorkOrder(task.workOrderId);

    return (
        <Section icon="server-outline" title="CMMS">
            <select
                aria-label="Task"
                value={task.id}
                onChange={({ target }) => setTaskId(target.value)}
            >
                {tasks.slice(0, MAX_OPTION_COUNT).map(({ id, workOrder, title }) => (
                    <option key={id} value={id}>{`${workOrder.number} ${title}`}</option>
                ))}
            </select>
            <div className="button-group">
                <CommandButton onRun={handleAssign} isDisabled={!isOpen} successText={SAVED_TEXT}>
                    Assign me a new task
                </CommandButton>
                <CommandButton onRun={handlePush} isDisabled={usesReleaseAdapters}>
                    Emit a push
                </CommandButton>
                {colleague && (
                    <CommandButton
                        onRun={() => cmms.reassignTask(task.id, colleague.id)}
                        successText={SAVED_TEXT}
                    >
                        Reassign to {colleague.username}
                    </CommandButton>
                )}
                <CommandButton onRun={toggleWorkOrder} successText={SAVED_TEXT}>
                    {isOpen ? 'Close work order' : 'Reopen work order'}
                </CommandButton>
                <CommandButton
                    onRun={() => startOutage(site)}
                    successText="The CMMS answers uploads and new tasks with HTTP 503."
                >
                    Start an outage
                </CommandButton>
                <CommandButton
                    onRun={() => cmms.clearFaults()}
                    successText="The CMMS is available."
                >
                    End the outage
                </CommandButton>
            </div>
        </Section>
    );
};

export default CmmsSection;
