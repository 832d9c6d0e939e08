import { StepType } from '@shiftwrench/functions/shared/constants';

import { AppText, ListRow } from '../../../components/common';
import { formatAnswer } from './checklistText';

/** A ListRow with a read-only `answer`. A text answer stands under the label, others beside it. */
const AnswerRow = ({ answer, ...rowProps }) =>
    answer.stepType === StepType.TEXT ? (
        <ListRow title={answer.stepLabel} {...rowProps}>
            <AppText>{formatAnswer(answer)}</AppText>
        </ListRow>
    ) : (
        <ListRow title={answer.stepLabel} value={formatAnswer(answer)} {...rowProps} />
    );

export default AnswerRow;
