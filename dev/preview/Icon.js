import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';

const Icon = ({ name, size = 18 }) => (
    <MaterialDesignIcons name={name} size={size} color="currentColor" aria-hidden />
);

export default Icon;
