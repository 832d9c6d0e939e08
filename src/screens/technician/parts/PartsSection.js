// PLACEHOLDER
const PartsSection = () => null;

export default PartsSection;
