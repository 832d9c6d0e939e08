import { createContext } from 'react';

/** True inside the detail pane of a TwoPaneLayout while both panes are visible. */
export const IsBesideListContext = createContext(false);
