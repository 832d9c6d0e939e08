import { CheckboxRow } from '../../../components/common';
import { useStyles } from '../../../theme';
import { useSaveAnswer } from './useStepAnswer';

const CheckStep = ({ task, item, note }) => {
    const styles = useStyles(createStyles);
    const saveAnswer = useSaveAnswer(task.id, item.step);
    return (
        <CheckboxRow
            title={item.step.label}
            subtitle={note}
            isChecked={item.isAnswered}
            onChange={saveAnswer}
            style={styles.row}
        />
    );
};

const createStyles = ({ spacing }) => ({
    row: { paddingVertical: spacing.md },
});

export default CheckStep;
