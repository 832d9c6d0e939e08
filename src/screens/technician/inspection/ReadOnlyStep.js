import { ListRow } from '../../../components/common';
import { joinDetails } from '../../../utils/labelFormat';
import AnswerRow from './AnswerRow';
import { formatExpectedRange } from './checklistText';

const ANSWERED_ROW_PROPS = { icon: 'check-circle-outline', iconTone: 'success' };
const PROBLEM_ROW_PROPS = { icon: 'alert-circle-outline', iconTone: 'danger', valueTone: 'danger' };

const ReadOnlyStep = ({ item: { step, answer, isAnswered, isFailed, isOutOfRange }, note }) => {
    const subtitle = joinDetails([note, formatExpectedRange(step)]);
    if (!isAnswered) {
        return (
            <ListRow
                icon="circle-outline"
                title={step.label}
                subtitle={subtitle}
                value="Not done"
            />
        );
    }
    const rowProps = isFailed || isOutOfRange ? PROBLEM_ROW_PROPS : ANSWERED_ROW_PROPS;
    return <AnswerRow answer={answer} subtitle={subtitle} {...rowProps} />;
};

export default ReadOnlyStep;
