import { ActionButton, EmptyView, LoadingView } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsDownloadComplete } from '../../../store/selectors/catalog';
import { CATALOG_DISPLAY } from './catalogDisplay';

/** Says why a record of `collection` is not on the device. */
const MissingRecordView = ({ collection, onBack }) => {
    const isCatalogLoaded = useSelector((state) => state.isCatalogLoaded);
    const isDownloadComplete = useSelector(selectIsDownloadComplete, collection);
    const { noun, notFoundTitle, icon } = CATALOG_DISPLAY[collection];

    if (!isCatalogLoaded) {
        return <LoadingView message={`Loading the ${noun}…`} />;
    }
    const reason = isDownloadComplete
        ? {
              icon,
              title: notFoundTitle,
              message: `This ${noun} may have been removed from the maintenance system.`,
          }
        : {
              icon: 'cloud-off-outline',
              title: 'Not downloaded yet',
              message: `This ${noun} appears here when the download reaches it. That needs a connection.`,
          };
    return (
        <EmptyView variant="unavailable" {...reason}>
            <ActionButton label="Go back" variant="secondary" onPress={onBack} />
        </EmptyView>
    );
};

export default MissingRecordView;
