import { EntryType } from '@shiftwrench/functions/shared/constants';
import { countBy, lowerCase, partition, sumBy } from 'es-toolkit';
import Section from './Section.js';

function describeEntries(entries) {
    const [timeEntries, otherEntries] = partition(
        entries,
        ({ type }) => type === EntryType.TIME_ENTRY
    );
    const countsByType = countBy(otherEntries, ({ type }) => lowerCase(type));
    return [
        `${sumBy(timeEntries, ({ minutes }) => minutes)} min`,
        ...Object.entries(countsByType).map(([type, count]) => `${count} × ${type}`),
    ].join(' · ');
}

const SubmissionRow = ({ submission, site }) => {
    const task = site.tasks.find(({ id }) => id === submission.taskId);
    const user = site.users.find(({ id }) => id === submission.userId);
    return (
        <details>
            <summary>
                {task.workOrder.number} {task.title}
                <small>
                    {[
                        submission.receipt.receiptNumber,
                        user?.displayName,
                        lowerCase(submission.kind),
                    ].join(' · ')}
                </small>
                <small>{describeEntries(submission.entries)}</small>
            </summary>
            <pre>{JSON.stringify(submission, null, 2)}</pre>
        </details>
    );
};

const SubmissionsSection = ({ site }) => (
    <Section
        icon="inbox-arrow-down-outline"
        title="Received by the CMMS"
        detail={site?.submissions.length}
    >
        {!site && <p>Sign in to see and change the site’s records.</p>}
        {site?.submissions.length === 0 && <p>Nothing yet. Complete a task and upload it.</p>}
        {site?.submissions.toReversed().map((submission) => (
            <SubmissionRow key={submission.submissionId} submission={submission} site={site} />
        ))}
    </Section>
);

export default SubmissionsSection;
