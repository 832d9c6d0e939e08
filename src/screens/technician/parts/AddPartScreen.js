// PLACEHOLDER
const AddPartScreen = () => null;

export default AddPartScreen;
