import PartView from './PartView';

const PartScreen = ({ navigation, route }) => {
    const { partId, isScanned } = route.params;
    return <PartView partId={partId} isScanned={isScanned} onClose={navigation.goBack} />;
};

export default PartScreen;
