import { ReportStatus } from '@shiftwrench/functions/shared/constants';

import { AppText, ListRow, ListSection } from '../../../components/common';
import { isConversionUnconfirmed } from '../../../domain/problemReport';
import { useSelector } from '../../../hooks/useSelector';
import { selectTask } from '../../../store/selectors/tasks';
import TaskListRow from '../asset/TaskListRow';
import { selectByline } from './reportText';

/** What a manager decided about a resolved report. */
const ReportOutcome = ({ report }) => {
    const { convertedTaskId } = report;
    const byline = useSelector(selectByline, report.resolvedBy, report.resolvedAt);
    // The device drops a task once it is uploaded or its work order is closed.
    const hasTask = useSelector((state) => selectTask(state, convertedTaskId)?.isDeleted === false);

    if (report.status === ReportStatus.DISMISSED) {
        return (
            <ListSection title="Outcome">
                <ListRow
                    icon="close-circle-outline"
                    title="No task created"
                    subtitle={`Dismissed ${byline}`}
                >
                    <AppText selectable>{report.dismissalReason}</AppText>
                </ListRow>
            </ListSection>
        );
    }
    if (isConversionUnconfirmed(report)) {
        return (
            <ListSection title="Outcome">
                <ListRow
                    icon="progress-clock"
                    iconTone="warning"
                    title="The task is not created yet"
                    subtitle={`Approved ${byline}`}
                >
                    <AppText variant="secondary">
                        The maintenance system has not confirmed it. It is sent again automatically.
                    </AppText>
                </ListRow>
            </ListSection>
        );
    }
    return (
        <ListSection title="Outcome">
            <ListRow
                icon="check-circle-outline"
                iconTone="success"
                title="Turned into a task"
                subtitle={`Created ${byline}`}
            />
            {hasTask ? <TaskListRow taskId={convertedTaskId} /> : null}
        </ListSection>
    );
};

export default ReportOutcome;
