import { useCloseScreen } from '../../../hooks/useCloseScreen';
import AssetView from './AssetView';

const AssetScreen = ({ route }) => {
    const closeScreen = useCloseScreen();
    return <AssetView assetId={route.params.assetId} onClose={closeScreen} />;
};

export default AssetScreen;
