import { EmptyView } from '../../../components/common';
import { describeCollections } from './catalogDisplay';

const NoMatchesView = ({ collections }) => (
    <EmptyView
        icon="magnify"
        variant="unavailable"
        title={`No ${describeCollections(collections)} matches`}
        message="Check the spelling, or try fewer words."
    />
);

export default NoMatchesView;
