// PLACEHOLDER
const ScanScreen = () => null;

export default ScanScreen;
