import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';

/** Names an asset and opens Asset view. */
const AssetLinkRow = ({ assetId }) => {
    const navigation = useNavigation();
    const asset = useSelector((state) => state.assets.get(assetId));
    return (
        <ListRow
            icon="engine-outline"
            title={asset?.name ?? 'Asset'}
            subtitle={asset ? asset.location || asset.code : 'Not downloaded yet'}
            onPress={() => navigation.navigate(RouteName.ASSET, { assetId })}
        />
    );
};

export default AssetLinkRow;
