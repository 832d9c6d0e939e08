import { useNavigation } from '@react-navigation/native';
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { MAX_SIGNATURE_COUNT } from '@shiftwrench/functions/shared/limits';

import { ListRow, ListSection } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectEntriesOfType } from '../../../store/selectors/entries';
import { selectCanWorkOnTask } from '../../../store/selectors/tasks';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import { formatNumber } from '../../../utils/numberFormat';
import SignatureRow from './SignatureRow';

const SignaturesSection = ({ taskId }) => {
    const navigation = useNavigation();
    const signatures = useSelector(selectEntriesOfType, taskId, EntryType.SIGNATURE);
    const canWork = useSelector(selectCanWorkOnTask, taskId);
    const canAdd = canWork && signatures.length < MAX_SIGNATURE_COUNT;
    const openSignaturePad = () => navigation.navigate(RouteName.SIGNATURE, { taskId });

    if (signatures.length === 0) {
        return canAdd ? (
            <ListSection title="Signatures">
                <ListRow
                    icon="draw-pen"
                    tone="accent"
                    title="Collect a signature"
                    hasChevron={false}
                    onPress={openSignaturePad}
                />
            </ListSection>
        ) : null;
    }
    const countText = canWork
        ? formatCountOfTotal(signatures.length, MAX_SIGNATURE_COUNT)
        : formatNumber(signatures.length);
    return (
        <ListSection
            title={`Signatures · ${countText}`}
            actionLabel="Add"
            actionAriaLabel="Collect a signature"
            onAction={canAdd ? openSignaturePad : undefined}
        >
            {signatures.map((entry) => (
                <SignatureRow key={entry.id} entry={entry} />
            ))}
        </ListSection>
    );
};

export default SignaturesSection;
