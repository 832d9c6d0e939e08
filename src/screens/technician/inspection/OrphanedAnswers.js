// Answers and typed text that no step of the checklist displays.
import { IconButton, ListRow, ListSection } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectOrphanedAnswers, selectOrphanedDrafts } from '../../../store/selectors/inspection';
import { useEntryByline } from '../entries/useEntryByline';
import AnswerRow from './AnswerRow';

const OrphanedAnswerRow = ({ answer }) => (
    <AnswerRow answer={answer} subtitle={useEntryByline(answer)} />
);

const OrphanedAnswers = ({ taskId }) => {
    const { draftService } = useServices();
    const answers = useSelector(selectOrphanedAnswers, taskId);
    const drafts = useShallowSelector(selectOrphanedDrafts, taskId);
    const discardAction = useAsyncAction((draftId) => draftService.removeDraft(draftId));
    return (
        <>
            {answers.length > 0 ? (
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
            ) : null}
            {drafts.length > 0 ? (
                <ListSection title="Typed but not saved">
                    {drafts.map(({ id, values: { step, text } }) => (
                        <ListRow
                            key={id}
                            title={step.label}
                            subtitle={text}
                            action={
                                <IconButton
                                    icon="trash-can-outline"
                                    label={`Discard the text for ${step.label}`}
                                    onPress={() => discardAction.runAction(id)}
                                />
                            }
                        />
                    ))}
                </ListSection>
            ) : null}
        </>
    );
};

export default OrphanedAnswers;
