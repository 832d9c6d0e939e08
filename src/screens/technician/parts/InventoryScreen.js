// PLACEHOLDER
const InventoryScreen = () => null;

export default InventoryScreen;
