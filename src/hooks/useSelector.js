import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';

/** Subscribes to `selectValue(state, ...args)`, which must return a stable reference. */
export function useSelector(selectValue, ...args) {
    return useStore(useServices().store, (state) => selectValue(state, ...args));
}

/** For a selector that builds a new array or object, whose elements are then compared. */
export function useShallowSelector(selectValue, ...args) {
    return useSelector(useShallow((state) => selectValue(state, ...args)));
}
