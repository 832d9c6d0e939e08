import { SegmentedControl } from '../../../components/common';
import { TextField } from '../../../components/form';
import { formatMinutes } from '../../../utils/durationFormat';
import { formatNumber } from '../../../utils/numberFormat';

const MAX_DURATION_TEXT_LENGTH = 30;
const QUICK_OPTIONS = [15, 30, 45, 60, 120]
    .map(formatMinutes)
    .map((text) => ({ value: text, label: text }));

/** `value` is text for parseDuration, typed or selected from QUICK_OPTIONS. */
const DurationField = ({ value, onChange, error, onSubmit }) => (
    <>
        <TextField
            label="Time worked"
            hint={`Minutes, or hours and minutes: 90, 1:30 or ${formatNumber(1.5)}h`}
            value={value}
            error={error}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_DURATION_TEXT_LENGTH}
            selectTextOnFocus
        />
        <SegmentedControl
            label="Common times"
            options={QUICK_OPTIONS}
            value={value}
            onChange={onChange}
        />
    </>
);

export default DurationField;
