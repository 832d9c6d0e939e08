import { ListRow, StatusIndicator } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { getCommentDraftId, selectDraftText } from '../../../store/selectors/drafts';
import { selectCanEditEntry } from '../../../store/selectors/entries';
import { useEntryByline } from '../entries/useEntryByline';

const CommentRow = ({ entry, onEdit }) => {
    const byline = useEntryByline(entry);
    const canEdit = useSelector(selectCanEditEntry, entry);
    const hasDraft = useSelector(selectDraftText, getCommentDraftId(entry.id)) !== undefined;
    return (
        <ListRow
            title={entry.text}
            titleVariant="body"
            subtitle={byline}
            onPress={canEdit ? onEdit : undefined}
        >
            {canEdit && hasDraft ? <StatusIndicator label="Edit not saved" tone="warning" /> : null}
        </ListRow>
    );
};

export default CommentRow;
