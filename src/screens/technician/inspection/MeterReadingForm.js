import { attempt } from 'es-toolkit';

import { InlineBanner, ListRow, ListSection } from '../../../components/common';
import { getMeterWarning, MeterWarning, parseReadingValue } from '../../../domain/meter';
import { useSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { useStyles } from '../../../theme';
import { formatTimestamp } from '../../../utils/dateFormat';
import { formatQuantity } from '../../../utils/numberFormat';
import ReadingField from './ReadingField';
import Sparkline from './Sparkline';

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
    const today = useSelector(selectToday);
    // Half-typed text has no value yet. Saving reports why it is invalid.
    const [, value] = attempt(() => parseReadingValue(fieldProps.value));
    const canCompare = previousSeries !== null && value !== null;
    const warning = canCompare ? getMeterWarning(previousSeries, value, readAt) : null;
    return (
        <>
            {previousSeries ? (
                <ListSection>
                    <ListRow
                        title="Previous reading"
                        subtitle={formatTimestamp(previousSeries.latestReading.readAt, today)}
                        trailing={<Sparkline readings={previousSeries.readings} />}
                        value={formatQuantity(previousSeries.latestReading.value, unit)}
                        valueTone="primary"
                    />
                </ListSection>
            ) : null}
            <ReadingField
                label="Reading"
                name={name}
                unit={unit}
                hint={canCompare ? describeChange(previousSeries, value) : undefined}
                inputStyle={styles.input}
                onSubmitEditing={onSubmit}
                {...fieldProps}
            />
            {warning ? <InlineBanner tone="warning" {...WARNING_DISPLAY[warning]} /> : null}
        </>
    );
};

const createStyles = ({ typography }) => ({
    input: { minHeight: 56, fontSize: typography.heading.fontSize },
});

export default MeterReadingForm;
