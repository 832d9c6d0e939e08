// Queries and actions for the screens that show task cards.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';
import { pressButton, runAndSettle } from './renderApp';

export const SEARCH_LABEL = 'Task, work order or asset';

/** FlashList recycles cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element) {
    if (element === null) {
        return -1;
    }
    const isCell = element.type === 'View' && 'index' in element.props;
    return isCell ? element.props.index : getCellIndex(element.parent);
}

/** Returns the titles of the mounted cards, from top to bottom. */
export function getCardTitles() {
    const titles = sortBy(screen.queryAllByTestId('task-card-title'), [getCellIndex]);
    return titles.map((title) => title.props.children);
}

export function getCard(title) {
    return screen.getAllByTestId('task-card').find((card) => within(card).queryByText(title));
}

/** Chooses a sort in the open filter sheet. */
export async function chooseSort(label) {
    await pressButton(/^Sort by/);
    const { items } = screen.getByTestId('picker').props;
    const index = items.findIndex((item) => item.label === label);
    await runAndSettle(() =>
        fireEvent(screen.getByTestId('picker'), 'valueChange', String(index), index)
    );
    await pressButton('Done');
}

export function closeFilterSheet() {
    return pressButton(/^Show [\d,]+ task/);
}
