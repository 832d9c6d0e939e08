// Answers to steps that the checklist no longer has.
import { ListRow, ListSection } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectOrphanedAnswers } from '../../../store/selectors/inspection';
import { useEntryByline } from '../entries/useEntryByline';
import AnswerRow from './AnswerRow';

const OrphanedAnswerRow = ({ answer }) => (
    <AnswerRow answer={answer} subtitle={useEntryByline(answer)} />
);

const OrphanedAnswers = ({ taskId }) => {
    const answers = useSelector(selectOrphanedAnswers, taskId);
    if (answers.length === 0) {
        return null;
    }
    return (
        <ListSection title="Answers to earlier steps">
            <ListRow
                icon="information-outline"
                titleVariant="secondary"
                title="These steps were later changed or removed. Their answers stay with the task."
            />
            {answers.map((answer) => (
                <OrphanedAnswerRow key={answer.id} answer={answer} />
            ))}
        </ListSection>
    );
};

export default OrphanedAnswers;
