// Everyone's comments on the task, followed by the user's unsaved draft.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';

import { ListRow, ListSection, StatusIndicator } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectCommentDraftText } from '../../../store/selectors/drafts';
import { selectEntriesOfType } from '../../../store/selectors/entries';
import { selectCanWorkOnTask } from '../../../store/selectors/tasks';
import { formatNumber } from '../../../utils/numberFormat';
import CommentRow from './CommentRow';
import CommentSheet from './CommentSheet';

const CommentsSection = ({ taskId }) => {
    const comments = useSelector(selectEntriesOfType, taskId, EntryType.COMMENT);
    const draftText = useSelector(selectCommentDraftText, taskId);
    const canWork = useSelector(selectCanWorkOnTask, taskId);
    const [sheetProps, setSheetProps] = useState(null);
    const isEmpty = comments.length === 0 && !draftText;
    const openNewComment = () => setSheetProps({});

    if (isEmpty && !canWork && sheetProps === null) {
        return null;
    }
    return (
        <>
            <ListSection
                title={
                    comments.length > 0 ? `Comments · ${formatNumber(comments.length)}` : 'Comments'
                }
                actionLabel="Add"
                actionAriaLabel="Write a comment"
                onAction={canWork && !isEmpty ? openNewComment : undefined}
            >
                {comments.map((entry) => (
                    <CommentRow
                        key={entry.id}
                        entry={entry}
                        onEdit={() => setSheetProps({ entry })}
                    />
                ))}
                {draftText ? (
                    <ListRow
                        title={draftText}
                        titleVariant="body"
                        titleLineCount={2}
                        onPress={openNewComment}
                    >
                        <StatusIndicator label="Draft · Not saved yet" tone="warning" />
                    </ListRow>
                ) : null}
                {isEmpty ? (
                    <ListRow
                        icon="comment-text-outline"
                        tone="accent"
                        title="Write a comment"
                        hasChevron={false}
                        onPress={openNewComment}
                    />
                ) : null}
            </ListSection>
            {sheetProps ? (
                <CommentSheet taskId={taskId} {...sheetProps} onClose={() => setSheetProps(null)} />
            ) : null}
        </>
    );
};

export default CommentsSection;
