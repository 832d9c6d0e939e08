import { SearchBar } from '../../../components/form';
import { MAX_QUERY_LENGTH } from '../../../utils/textSearch';
import { useCodeLookup } from './useCodeLookup';

/** Enter selects the one record that has the typed code, so a hardware scanner works here too. */
const CatalogSearchBar = ({ collections, onSelect, ...searchBarProps }) => {
    const findMatches = useCodeLookup(collections);

    function handleSubmit(event) {
        const matches = findMatches(event.nativeEvent.text);
        if (matches.length === 1) {
            searchBarProps.onChangeText('');
            onSelect(matches[0].record, matches[0].collection);
        }
    }

    return (
        <SearchBar
            maxLength={MAX_QUERY_LENGTH}
            onSubmitEditing={handleSubmit}
            {...searchBarProps}
        />
    );
};

export default CatalogSearchBar;
