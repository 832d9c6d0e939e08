import { attempt } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';

import { AppText, InlineBanner } from '../../../components/common';
import { FormField } from '../../../components/form';
import { getMeterWarning, MeterWarning, parseReadingValue } from '../../../domain/meter';
import { useSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { useStyles } from '../../../theme';
import { formatWeekdayDate } from '../../../utils/dateFormat';
import { formatQuantity } from '../../../utils/numberFormat';
import ReadingField from './ReadingField';

/** At a font scale of 1. The columns stack when the sheet is narrower than their sum. */
const MIN_PREVIOUS_WIDTH = 96;
const MIN_FIELD_WIDTH = 184;
const WARNING_DISPLAY = {
    [MeterWarning.COUNTER_DECREASED]: {
        title: 'Lower than the previous reading',
        message: 'This meter only counts up. Save it if the meter was reset or replaced.',
    },
    [MeterWarning.IMPLAUSIBLE_VALUE]: {
        title: 'Far from the earlier readings',
        message: 'Check the digits and the decimal mark. You can still save it.',
    },
};

function describeChange({ latestReading, unit }, value) {
    const change = value - latestReading.value;
    if (change === 0) {
        return 'Same as the previous reading';
    }
    return `${change > 0 ? 'Up' : 'Down'} ${formatQuantity(Math.abs(change), unit)}`;
}

/** The field of a reading taken at `readAt`. `previousSeries` has the readings before it, or is null. */
const MeterReadingForm = ({ name, unit, previousSeries, readAt, fieldProps, onSubmit }) => {
    const styles = useStyles(createStyles);
    const { fontScale } = useWindowDimensions();
    const today = useSelector(selectToday);
    // Half-typed text has no value yet. Saving reports why it is invalid.
    const [, value] = attempt(() => parseReadingValue(fieldProps.value));
    const canCompare = previousSeries !== null && value !== null;
    const warning = canCompare ? getMeterWarning(previousSeries, value, readAt) : null;
    return (
        <>
            <View style={styles.row}>
                {previousSeries ? (
                    <FormField
                        label="Previous"
                        hint={formatWeekdayDate(previousSeries.latestReading.readAt, today)}
                        style={styles.previousColumn}
                    >
                        <View
                            style={[
                                styles.previousValue,
                                { minWidth: MIN_PREVIOUS_WIDTH * fontScale },
                            ]}
                        >
                            <AppText variant="bodyStrong" tone="secondary" isTabular>
                                {formatQuantity(previousSeries.latestReading.value, unit)}
                            </AppText>
                        </View>
                    </FormField>
                ) : null}
                <ReadingField
                    label="Reading"
                    name={name}
                    unit={unit}
                    hint={canCompare ? describeChange(previousSeries, value) : undefined}
                    inputStyle={styles.input}
                    style={[styles.fieldColumn, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
                    onSubmitEditing={onSubmit}
                    {...fieldProps}
                />
            </View>
            {warning ? <InlineBanner tone="warning" {...WARNING_DISPLAY[warning]} /> : null}
        </>
    );
};

const createStyles = ({ colors, radii, spacing, typography }) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    previousColumn: { flexGrow: 2, flexShrink: 1 },
    previousValue: {
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: 58,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.control,
        backgroundColor: colors.mutedFill,
    },
    fieldColumn: { flexGrow: 3, flexShrink: 1 },
    input: { minHeight: 56, paddingLeft: spacing.xs, fontSize: typography.metric.fontSize },
});

export default MeterReadingForm;
