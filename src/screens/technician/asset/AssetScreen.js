import AssetView from './AssetView';

const AssetScreen = ({ navigation, route }) => (
    <AssetView assetId={route.params.assetId} onClose={navigation.goBack} />
);

export default AssetScreen;
