export { default as AppTextInput } from './AppTextInput';
export { default as DateField } from './DateField';
export { default as FormField } from './FormField';
export { default as LookupField } from './LookupField';
export { default as PasswordField } from './PasswordField';
export { default as PickerField } from './PickerField';
export { default as SearchBar } from './SearchBar';
export { default as TextField } from './TextField';
