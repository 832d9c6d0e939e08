// The completed tasks that are not yet uploaded, with the user's day and "Upload all".
import ListDetailLayout from '../lists/ListDetailLayout';
import SummaryList from './SummaryList';

const SummaryScreen = () => (
    <ListDetailLayout renderList={(listProps) => <SummaryList {...listProps} />} />
);

export default SummaryScreen;
