import { PRIORITY_DISPLAY } from '../../config/labels';
import { Badge } from '../common';

const PriorityBadge = ({ priority }) => <Badge {...PRIORITY_DISPLAY[priority]} />;

export default PriorityBadge;
