import { useCloseScreen } from '../../../hooks/useCloseScreen';
import PartView from './PartView';

const PartScreen = ({ route }) => {
    const { partId, isScanned } = route.params;
    const closeScreen = useCloseScreen();
    return <PartView partId={partId} isScanned={isScanned} onClose={closeScreen} />;
};

export default PartScreen;
