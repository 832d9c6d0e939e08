import { SegmentedControl } from '../../../components/common';
import { RESULT_OPTIONS } from './checklistText';
import StepLabel from './StepLabel';
import { useSaveAnswer } from './useStepAnswer';

const PassFailStep = ({ task, item: { step, answer }, note }) => {
    const saveAnswer = useSaveAnswer(task.id, step);
    return (
        <>
            <StepLabel step={step} details={[note]} />
            <SegmentedControl
                label={step.label}
                options={RESULT_OPTIONS}
                value={answer?.value ?? null}
                onChange={saveAnswer}
            />
        </>
    );
};

export default PassFailStep;
