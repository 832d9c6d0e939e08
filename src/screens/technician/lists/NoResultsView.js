import { compact } from 'es-toolkit';

import { ActionButton, EmptyView } from '../../../components/common';
import { EMPTY_TASK_FILTERS } from '../../../domain/taskListFilter';
import { formatCount } from '../../../utils/numberFormat';

/** For a list that has tasks, none of which match its query and filters. */
const NoResultsView = ({ list }) => {
    const causes = compact([list.appliedQuery && 'search', list.filterCount > 0 && 'filters']);
    const causeText = causes.join(' and ');

    const clearSearchAndFilters = () => {
        list.setQuery('');
        list.updateFilters(EMPTY_TASK_FILTERS);
    };

    return (
        <EmptyView
            icon="magnify"
            variant="unavailable"
            title="No matching tasks"
            message={`${formatCount(list.totalCount, 'task is', 'tasks are')} hidden by your ${causeText}.`}
        >
            <ActionButton
                label={`Clear ${causeText}`}
                variant="secondary"
                onPress={clearSearchAndFilters}
            />
        </EmptyView>
    );
};

export default NoResultsView;
