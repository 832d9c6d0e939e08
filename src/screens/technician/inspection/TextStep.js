import { MAX_NOTE_LENGTH } from '@shiftwrench/functions/shared/limits';
import { StyleSheet } from 'react-native';

import { TextField } from '../../../components/form';
import StepLabel from './StepLabel';
import { useAnswerField } from './useStepAnswer';

const TextStep = ({ task, item, note, isHighlighted }) => {
    const fieldProps = useAnswerField(task.id, item, isHighlighted);
    return (
        <>
            <StepLabel step={item.step} details={[note]} />
            <TextField
                aria-label={item.step.label}
                placeholder="Your answer"
                isMultiline
                characterLimit={MAX_NOTE_LENGTH}
                inputStyle={styles.input}
                {...fieldProps}
            />
        </>
    );
};

const styles = StyleSheet.create({
    input: { minHeight: 64 },
});

export default TextStep;
