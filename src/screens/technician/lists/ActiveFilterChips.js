import { compact, without } from 'es-toolkit';
import { View } from 'react-native';

import { Chip } from '../../../components/common';
import { PRIORITY_OPTIONS } from '../../../config/labels';
import { DuePreset } from '../../../domain/taskListFilter';
import { useStyles } from '../../../theme';
import { formatDayMonth } from '../../../utils/dateFormat';
import { getDueOptions, getOptionLabel, getStatusOptions } from './listOptions';
import { useRecordFilterLabels } from './useRecordFilterLabels';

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

/** One chip for each active filter value. Pressing a chip removes its value. */
const ActiveFilterChips = ({ list }) => {
    const styles = useStyles(createStyles);
    const { filters } = list.settings;
    const { assetLabel, workOrderLabel } = useRecordFilterLabels(filters);

    const buildValueChips = (field, options) =>
        filters[field].map((value) => ({
            key: value,
            label: getOptionLabel(options, value),
            changes: { [field]: without(filters[field], value) },
        }));
    const buildFieldChip = (field, label) => ({ key: field, label, changes: { [field]: null } });
    const chips = [
        ...buildValueChips('statuses', getStatusOptions(list.listName)),
        ...buildValueChips('priorities', PRIORITY_OPTIONS),
        buildFieldChip('duePreset', formatDueFilter(list)),
        buildFieldChip('assetId', assetLabel),
        buildFieldChip('workOrderId', workOrderLabel),
    ].filter((chip) => chip.label !== null);

    return (
        <View style={styles.chips}>
            {chips.map(({ key, label, changes }) => (
                <Chip
                    key={key}
                    icon="close"
                    label={label}
                    aria-label={`Remove filter: ${label}`}
                    onPress={() => list.updateFilters(changes)}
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
