// The user's unsubmitted work on a task that they have lost, and their choices for it.
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton, EmptyView, ScreenContainer, ScreenHeader } from '../../../components/common';
import { LookupField } from '../../../components/form';
import { useServices } from '../../../context/ServicesContext';
import { canReapplyEntries } from '../../../domain/task';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskCaption } from '../../../store/selectors/displayNames';
import { selectUnsubmittedTaskEntries } from '../../../store/selectors/entries';
import { selectEntryConflictCode } from '../../../store/selectors/sync';
import { selectReapplyTargets } from '../../../store/selectors/syncStatus';
import { selectUnresolvedUpload } from '../../../store/selectors/tasks';
import ConflictActions from './ConflictActions';
import ConflictEntryList from './ConflictEntryList';
import ConflictHeader from './ConflictHeader';
import TargetTaskSheet from './TargetTaskSheet';

const ConflictReviewScreen = ({ route }) => {
    const closeScreen = useCloseScreen();
    const { taskId } = route.params;
    const { conflictService, draftService, store } = useServices();
    const conflictCode = useSelector(selectEntryConflictCode, taskId);
    const isSending = useSelector(selectUnresolvedUpload, taskId) !== undefined;
    const entries = useSelector(selectUnsubmittedTaskEntries, taskId);
    const isMotionReduced = useReducedMotion();
    const listRef = useRef(null);
    const [uncheckedIds, setUncheckedIds] = useState([]);
    const [chosenTaskId, setChosenTaskId] = useState(null);
    const [isChoosingTarget, setIsChoosingTarget] = useState(false);
    // The user can lose the chosen task too while this screen is open.
    const targetTaskId = useSelector(
        (state) =>
            selectReapplyTargets(state, taskId).find(({ id }) => id === chosenTaskId)?.id ?? null
    );
    const targetCaption = useSelector(
        (state) => targetTaskId && selectTaskCaption(state, targetTaskId)
    );

    const { runAction: prepareReview } = useAsyncAction(async (reviewedTaskId) => {
        // This screen states the cause, so the task's notice would only cover it.
        await conflictService.markNoticesSeen([reviewedTaskId]);
        // Turns the task's drafts into comments now, so that one decision covers all of the work.
        await draftService.purgeDrafts();
    });
    useEffect(() => {
        prepareReview(taskId);
    }, [prepareReview, taskId]);

    const header = <ScreenHeader title="Review your changes" onBack={closeScreen} />;
    if (conflictCode === null && !isSending) {
        return (
            <ScreenContainer
                header={header}
                footer={<ActionButton label="Done" onPress={closeScreen} />}
            >
                <EmptyView
                    icon="check-all"
                    title="Nothing left to review"
                    message="None of your work on this task needs a decision."
                />
            </ScreenContainer>
        );
    }

    const handleResolution = () => {
        setUncheckedIds([]);
        if (selectEntryConflictCode(store.getState(), taskId) === null) {
            closeScreen();
        }
    };
    const selectTarget = (id) => {
        setChosenTaskId(id);
        setIsChoosingTarget(false);
        // The field that shows the choice is under the entries.
        listRef.current.scrollToEnd({ animated: !isMotionReduced });
    };
    const actions = isSending ? (
        <ActionButton label="Keep working" variant="secondary" onPress={closeScreen} />
    ) : (
        <ConflictActions
            taskId={taskId}
            conflictCode={conflictCode}
            entries={entries.filter((entry) => !uncheckedIds.includes(entry.id))}
            targetTaskId={targetTaskId}
            onChooseTarget={() => setIsChoosingTarget(true)}
            onResolved={handleResolution}
            onClose={closeScreen}
        />
    );
    const targetField = (
        <LookupField
            label="Re-apply to"
            value={targetCaption}
            placeholder="Choose a task"
            onPress={() => setIsChoosingTarget(true)}
        />
    );
    return (
        <ScreenContainer header={header} footer={actions} isScrollable={false}>
            <ConflictEntryList
                ref={listRef}
                entries={entries}
                uncheckedIds={uncheckedIds}
                onUncheckedIdsChange={setUncheckedIds}
                isDisabled={isSending}
                header={<ConflictHeader taskId={taskId} conflictCode={conflictCode} />}
                footer={!isSending && canReapplyEntries(conflictCode) ? targetField : null}
            />
            {isChoosingTarget ? (
                <TargetTaskSheet
                    taskId={taskId}
                    targetTaskId={targetTaskId}
                    onSelect={selectTarget}
                    onClose={() => setIsChoosingTarget(false)}
                />
            ) : null}
        </ScreenContainer>
    );
};

export default ConflictReviewScreen;
