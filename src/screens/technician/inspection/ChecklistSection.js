import { ListSection } from '../../../components/common';
import { getAnswerDraftId } from '../../../domain/checklistAnswer';
import { useSelector } from '../../../hooks/useSelector';
import { selectChecklistItems } from '../../../store/selectors/inspection';
import { selectCanWorkOnTask, selectTask } from '../../../store/selectors/tasks';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import ChecklistStep from './ChecklistStep';
import OrphanedAnswers from './OrphanedAnswers';
import OrphanedDrafts from './OrphanedDrafts';

/** Marks the step with `highlightedStepId`, and attaches `highlightedStepRef` to its View. */
const ChecklistSection = ({ taskId, highlightedStepId, highlightedStepRef }) => {
    const task = useSelector(selectTask, taskId);
    const items = useSelector(selectChecklistItems, taskId);
    const canWork = useSelector(selectCanWorkOnTask, taskId);
    const answeredCount = items.filter((item) => item.isAnswered).length;

    function renderStep(item) {
        const isHighlighted = canWork && item.step.id === highlightedStepId;
        return (
            <ChecklistStep
                // A reworded step remounts, which saves its typed text under the old wording.
                key={getAnswerDraftId(taskId, item.step)}
                ref={isHighlighted ? highlightedStepRef : undefined}
                task={task}
                isEditable={canWork}
                isHighlighted={isHighlighted}
                {...item}
            />
        );
    }

    return (
        <>
            {items.length > 0 ? (
                <ListSection
                    title={`Checklist · ${formatCountOfTotal(answeredCount, items.length)}`}
                >
                    {items.map(renderStep)}
                </ListSection>
            ) : null}
            <OrphanedAnswers taskId={taskId} />
            <OrphanedDrafts taskId={taskId} />
        </>
    );
};

export default ChecklistSection;
