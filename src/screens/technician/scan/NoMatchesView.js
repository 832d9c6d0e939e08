import { EmptyView } from '../../../components/common';
import { CATALOG_DISPLAY } from './catalogDisplay';

const NoMatchesView = ({ collections }) => {
    const pluralNouns = collections.map((collection) => `${CATALOG_DISPLAY[collection].noun}s`);
    return (
        <EmptyView
            icon="magnify"
            variant="unavailable"
            title={`No matching ${pluralNouns.join(' or ')}`}
            message="Check the spelling, or try fewer words."
        />
    );
};

export default NoMatchesView;
