import { SubmissionOutcome } from '@shiftwrench/functions/shared/constants';
import { groupBy } from 'es-toolkit';
import { Fragment } from 'react';

import { InlineBanner, ListSection } from '../../../components/common';
import { getUserSentence } from '../../../config/userMessages';
import { describeReceipt } from './receiptText';
import UploadRow from './UploadRow';

const PENDING_OUTCOME = 'pending';

const RESULT_SECTIONS = [
    {
        outcome: SubmissionOutcome.REFUSED,
        title: 'Not uploaded',
        iconProps: { icon: 'alert-circle', iconTone: 'danger' },
        describeResult: ({ error }) => getUserSentence(error),
    },
    {
        outcome: SubmissionOutcome.UNKNOWN,
        title: 'Not confirmed yet',
        note: 'The app checks again at each sync. Nothing is counted twice.',
        iconProps: { icon: 'clock', iconTone: 'warning' },
        describeResult: ({ error }) => getUserSentence(error),
    },
    {
        outcome: PENDING_OUTCOME,
        title: 'Uploading',
        iconProps: { icon: 'progress-upload', iconTone: 'accent' },
        describeResult: () => 'Sending…',
    },
    {
        outcome: SubmissionOutcome.ACCEPTED,
        title: 'Uploaded',
        iconProps: { icon: 'check-circle', iconTone: 'success' },
        describeResult: ({ receipt }) => describeReceipt(receipt),
    },
];

/** The tasks of an upload run, grouped by outcome. */
const UploadResultSections = ({ uploadRun: { taskIds, resultsByTaskId } }) => {
    const taskIdsByOutcome = groupBy(
        taskIds,
        (taskId) => resultsByTaskId[taskId]?.outcome ?? PENDING_OUTCOME
    );
    return RESULT_SECTIONS.filter(({ outcome }) => outcome in taskIdsByOutcome).map(
        ({ outcome, title, note, iconProps, describeResult }) => (
            <Fragment key={outcome}>
                <ListSection title={title}>
                    {taskIdsByOutcome[outcome].map((taskId) => (
                        <UploadRow
                            key={taskId}
                            taskId={taskId}
                            detail={describeResult(resultsByTaskId[taskId])}
                            {...iconProps}
                        />
                    ))}
                </ListSection>
                {note ? <InlineBanner message={note} /> : null}
            </Fragment>
        )
    );
};

export default UploadResultSections;
