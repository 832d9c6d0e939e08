import { useLayoutEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSelector } from '../../../hooks/useSelector';
import { selectSeriesOfMeter } from '../../../store/selectors/inspection';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/labelFormat';
import { formatNumber } from '../../../utils/numberFormat';
import { formatExpectedRange } from './checklistText';
import ReadingField from './ReadingField';
import StepLabel from './StepLabel';
import { useAnswerField } from './useStepAnswer';

/** The characters of value and unit that fit in the field beside the label. */
const MAX_COMPACT_LENGTH = 9;
const MAX_COMPACT_LABEL_LENGTH = 40;
/** At a font scale of 1. */
const COMPACT_FIELD_WIDTH = 156;

const NumberStep = ({ task, item, note, isHighlighted, onInputErrorChange }) => {
    const { step } = item;
    const styles = useStyles(createStyles);
    const { fontScale } = useWindowDimensions();
    const series = useSelector(selectSeriesOfMeter, {
        assetId: task.assetId,
        taskId: task.id,
        meter: { name: step.label, unit: step.unit },
    });
    const fieldProps = useAnswerField(task.id, item, isHighlighted);
    const hasError = Boolean(fieldProps.error);
    useLayoutEffect(() => {
        onInputErrorChange(hasError);
        return () => onInputErrorChange(false);
    }, [hasError, onInputErrorChange]);

    const isCompact =
        !hasError &&
        step.label.length <= MAX_COMPACT_LABEL_LENGTH &&
        fieldProps.value.length + step.unit.length <= MAX_COMPACT_LENGTH;
    const fieldWidth = isCompact ? COMPACT_FIELD_WIDTH * fontScale : '100%';
    const valueHint = joinDetails([
        formatExpectedRange(step),
        series && `Last ${formatNumber(series.latestReading.value)}`,
    ]);
    return (
        <View style={styles.row}>
            <StepLabel step={step} details={[note, valueHint]} style={styles.label} />
            <ReadingField
                name={step.label}
                unit={step.unit}
                inputStyle={[
                    styles.input,
                    item.isOutOfRange && !hasError && styles.outOfRangeInput,
                ]}
                style={[styles.field, { width: fieldWidth }]}
                {...fieldProps}
            />
        </View>
    );
};

const createStyles = ({ colors, spacing }) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    // The label takes the spare width, until the row wraps and the field has a line to itself.
    label: { flexGrow: 100, flexShrink: 1, flexBasis: 130 },
    field: { flexGrow: 1, maxWidth: '100%' },
    input: { paddingLeft: spacing.xs },
    outOfRangeInput: { color: colors.danger },
});

export default NumberStep;
