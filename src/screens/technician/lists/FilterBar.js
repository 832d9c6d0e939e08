import { View } from 'react-native';

import { AppText, Chip } from '../../../components/common';
import { useStyles } from '../../../theme';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import { formatCount, formatNumber } from '../../../utils/numberFormat';
import { getOptionLabel, getSortOptions } from './listOptions';

/** Shows the filter count, the sort and the match count. Both chips call `onOpenFilters`. */
const FilterBar = ({ list, onOpenFilters }) => {
    const styles = useStyles(createStyles);
    const { listName, settings, filterCount, matchCount, totalCount } = list;
    const sortLabel = getOptionLabel(getSortOptions(listName), settings.sort);
    return (
        <View style={styles.bar}>
            <Chip
                icon="filter-variant"
                label={filterCount > 0 ? `Filters · ${formatNumber(filterCount)}` : 'Filters'}
                isSelected={filterCount > 0}
                onPress={onOpenFilters}
            />
            <Chip
                icon="sort"
                label={sortLabel}
                aria-label={`Sort: ${sortLabel}`}
                onPress={onOpenFilters}
            />
            {totalCount > 0 ? (
                <AppText variant="secondary" isTabular aria-live="polite" style={styles.count}>
                    {matchCount === totalCount
                        ? formatCount(totalCount, 'task')
                        : formatCountOfTotal(matchCount, totalCount)}
                </AppText>
            ) : null}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        marginVertical: -spacing.xs,
    },
    count: { flexGrow: 1, textAlign: 'right' },
});

export default FilterBar;
