import { StepType } from '@shiftwrench/functions/shared/constants';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { useStyles } from '../../../theme';
import CheckStep from './CheckStep';
import NumberStep from './NumberStep';
import PassFailStep from './PassFailStep';
import ReadOnlyStep from './ReadOnlyStep';
import StepProblemLink from './StepProblemLink';
import TextStep from './TextStep';

const CONTROL_BY_STEP_TYPE = {
    [StepType.CHECK]: CheckStep,
    [StepType.PASS_FAIL]: PassFailStep,
    [StepType.NUMBER]: NumberStep,
    [StepType.TEXT]: TextStep,
};

function selectStepNote(state, { step, answer, isAnswered }) {
    if (!isAnswered) {
        return step.isRequired ? 'Required' : null;
    }
    const colleagueName = selectColleagueName(state, answer.authorId);
    return colleagueName && `By ${colleagueName}`;
}

/** The remaining props are the fields of a ChecklistItem, so that an answer renders only its step. */
const ChecklistStep = ({ ref, task, isEditable, isHighlighted, ...item }) => {
    const styles = useStyles(createStyles);
    const note = useSelector(selectStepNote, item);
    const Control = isEditable ? CONTROL_BY_STEP_TYPE[item.step.type] : ReadOnlyStep;
    const isListRow = !isEditable || item.step.type === StepType.CHECK;
    // While the field shows an error, its text is not the saved answer that `item` describes.
    const [hasInputError, setHasInputError] = useState(false);
    const hasProblem = item.isFailed || (item.isOutOfRange && !hasInputError);
    const isBlocking = isHighlighted && item.step.isRequired && !item.isAnswered;
    return (
        <View ref={ref} collapsable={false} style={isBlocking && styles.highlighted}>
            <View style={!isListRow && [styles.padded, hasProblem && styles.aboveLink]}>
                <Control
                    isHighlighted={isHighlighted}
                    task={task}
                    item={item}
                    note={isBlocking ? 'Required to complete the task' : note}
                    onInputErrorChange={setHasInputError}
                />
            </View>
            {hasProblem ? (
                <StepProblemLink task={task} item={item} style={isListRow && styles.linkUnderRow} />
            ) : null}
        </View>
    );
};

const createStyles = ({ colors, spacing }) => ({
    padded: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    aboveLink: { paddingBottom: 0 },
    // Aligns the link with the row's title, after its 22 dp icon.
    linkUnderRow: { marginTop: -spacing.md, marginLeft: 22 + spacing.md },
    highlighted: { backgroundColor: colors.warningTint },
});

export default memo(ChecklistStep);
