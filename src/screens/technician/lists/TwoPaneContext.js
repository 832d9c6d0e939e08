import { noop } from 'es-toolkit';
import { createContext, useContext, useLayoutEffect } from 'react';

/** What the list pane shows. */
export const ListContent = Object.freeze({ ROWS: 'rows', NO_MATCHES: 'noMatches', EMPTY: 'empty' });

/** Provided by TwoPaneLayout to both of its panes. */
export const TwoPaneContext = createContext({ hasTwoPanes: false, setListContent: noop });

function getListContent({ totalCount, matchCount = totalCount }) {
    if (totalCount === 0) {
        return ListContent.EMPTY;
    }
    return matchCount === 0 ? ListContent.NO_MATCHES : ListContent.ROWS;
}

/**
 * Tells the enclosing TwoPaneLayout, if any, whether the list has a row to open. `rowCounts` has
 * `totalCount`, the rows before any search or filter, or `matchCount`, the rows after, or both.
 */
export function useReportRowCounts(rowCounts) {
    const { setListContent } = useContext(TwoPaneContext);
    const listContent = getListContent(rowCounts);
    useLayoutEffect(() => {
        setListContent(listContent);
        return () => setListContent(ListContent.ROWS);
    }, [listContent, setListContent]);
}
