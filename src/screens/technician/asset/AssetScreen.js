// PLACEHOLDER
const AssetScreen = () => null;

export default AssetScreen;
