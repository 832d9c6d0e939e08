// Adds a comment, or edits and deletes the comment `entry`.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { MAX_COMMENT_LENGTH } from '@shiftwrench/functions/shared/limits';

import { displayToast } from '../../../components/common';
import { TextField } from '../../../components/form';
import { useServices } from '../../../context/ServicesContext';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskCaption } from '../../../store/selectors/displayNames';
import { getCommentDraftId } from '../../../store/selectors/drafts';
import { selectCanWorkOnTask } from '../../../store/selectors/tasks';
import EntrySheet from '../entries/EntrySheet';

function renderCommentField(fieldProps) {
    return (
        <TextField
            label="Your comment"
            placeholder="What did you find or do?"
            isMultiline
            characterLimit={MAX_COMMENT_LENGTH}
            {...fieldProps}
        />
    );
}

const CommentSheet = ({ taskId, entry, onClose }) => {
    const { entryService } = useServices();
    const taskCaption = useSelector(selectTaskCaption, taskId);
    const canWork = useSelector(selectCanWorkOnTask, taskId);
    const draftId = getCommentDraftId(entry?.id ?? taskId);

    async function saveComment(text) {
        const fields = { text };
        if (entry) {
            await entryService.updateEntry({ entryId: entry.id, fields, draftId });
        } else {
            await entryService.addEntry({ type: EntryType.COMMENT, taskId, fields, draftId });
            displayToast({ message: 'Comment added' });
        }
    }

    return (
        <EntrySheet
            title={entry ? 'Edit comment' : 'New comment'}
            subtitle={taskCaption}
            noun="comment"
            draftId={draftId}
            draftScope={{ entryId: entry?.id, taskId, commentField: 'text' }}
            initialText={entry?.text ?? ''}
            canKeepDraft={!entry && canWork}
            canDelete={Boolean(entry)}
            renderForm={renderCommentField}
            onSave={saveComment}
            onClose={onClose}
        />
    );
};

export default CommentSheet;
