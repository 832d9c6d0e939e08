import { CheckboxRow } from '../../../components/common';
import { useSaveAnswer } from './useStepAnswer';

const CheckStep = ({ task, item, note }) => {
    const saveAnswer = useSaveAnswer(task.id, item.step);
    return (
        <CheckboxRow
            title={item.step.label}
            subtitle={note}
            isChecked={item.isAnswered}
            onChange={saveAnswer}
        />
    );
};

export default CheckStep;
