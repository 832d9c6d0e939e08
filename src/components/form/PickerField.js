import { Platform } from 'react-native';

import DropdownPickerField from './DropdownPickerField';
import WheelPickerField from './WheelPickerField';

const PlatformPickerField = Platform.OS === 'ios' ? WheelPickerField : DropdownPickerField;

/** Chooses one of `options`, `[{ value, label }]`, and calls `onChange` with its value. */
const PickerField = ({ placeholder = 'Choose', ...fieldProps }) => (
    <PlatformPickerField placeholder={placeholder} {...fieldProps} />
);

export default PickerField;
