import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { Chip } from '../../../components/common';
import { PRIORITY_OPTIONS } from '../../../config/labels';
import { DuePreset, EMPTY_TASK_FILTERS } from '../../../domain/taskListFilter';
import { useStyles } from '../../../theme';
import { formatDayMonth } from '../../../utils/dateFormat';
import { getDueOptions, getOptionLabel, getStatusOptions } from './listOptions';
import { useRecordFilterLabels } from './useRecordFilterLabels';

function formatOptions(options, values) {
    return values.map((value) => getOptionLabel(options, value)).join(', ');
}

function formatDueFilter({ listName, settings, today }) {
    const { duePreset, dueFrom, dueTo } = settings.filters;
    if (duePreset !== DuePreset.CUSTOM) {
        return duePreset && getOptionLabel(getDueOptions(listName), duePreset);
    }
    const limits = compact([
        dueFrom && `from ${formatDayMonth(dueFrom, today)}`,
        dueTo && `${dueFrom ? 'to' : 'by'} ${formatDayMonth(dueTo, today)}`,
    ]);
    return limits.length > 0 ? `Due ${limits.join(' ')}` : null;
}

/** One chip for each active filter. Pressing a chip removes its filter. */
const ActiveFilterChips = ({ list }) => {
    const styles = useStyles(createStyles);
    const { filters } = list.settings;
    const { assetLabel, workOrderLabel } = useRecordFilterLabels(filters);

    const labelByField = {
        statuses: formatOptions(getStatusOptions(list.listName), filters.statuses),
        priorities: formatOptions(PRIORITY_OPTIONS, filters.priorities),
        duePreset: formatDueFilter(list),
        assetId: assetLabel,
        workOrderId: workOrderLabel,
    };
    const activeEntries = Object.entries(labelByField).filter(([, label]) => label);

    return (
        <View style={styles.chips}>
            {activeEntries.map(([field, label]) => (
                <Chip
                    key={field}
                    icon="close"
                    label={label}
                    aria-label={`Remove filter: ${label}`}
                    onPress={() => list.updateFilters({ [field]: EMPTY_TASK_FILTERS[field] })}
                />
            ))}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    // A chip's touch target is taller than its pill, and supplies the space around it.
    chips: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.sm,
        marginBottom: -spacing.xs,
    },
});

export default ActiveFilterChips;
