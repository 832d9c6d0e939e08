import { STATUS_DISPLAY } from '../../config/labels';
import { StatusIndicator } from '../common';

const TaskStatusIndicator = ({ status }) => <StatusIndicator {...STATUS_DISPLAY[status]} />;

export default TaskStatusIndicator;
