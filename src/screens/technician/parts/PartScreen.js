// PLACEHOLDER
const PartScreen = () => null;

export default PartScreen;
