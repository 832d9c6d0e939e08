// Asks for the real duration of a timer that ran too long or backwards, over any screen.
import { useSelector } from '../../../hooks/useSelector';
import { selectOpenDurationQuestion } from '../../../store/selectors/taskDetail';
import DurationQuestionForm from './DurationQuestionForm';

const DurationQuestionSheet = () => {
    const question = useSelector(selectOpenDurationQuestion);
    return question ? <DurationQuestionForm key={question.id} question={question} /> : null;
};

export default DurationQuestionSheet;
