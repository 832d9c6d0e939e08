import { useState } from 'react';

import { SegmentedControl } from '../../../components/common';
import { FormField, LookupField } from '../../../components/form';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectIsManager } from '../../../store/selectors/session';
import AssigneeSheet from '../AssigneeSheet';

const LABEL = 'Assign to';
const SELF_LABEL = 'Me';
const QUEUE_LABEL = 'Leave in the queue';

/** A manager chooses anyone; a technician takes the task or queues it. Null is the queue. */
const AssigneeField = ({ assigneeId, error, onChange }) => {
    const isManager = useSelector(selectIsManager);
    const userId = useSelector((state) => state.profile.id);
    const colleagueName = useSelector(selectColleagueName, assigneeId);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function changeAssignee(id) {
        setIsSheetOpen(false);
        onChange(id);
    }

    if (!isManager) {
        const options = [
            { value: true, label: SELF_LABEL },
            { value: false, label: QUEUE_LABEL },
        ];
        return (
            <FormField label={LABEL} error={error}>
                <SegmentedControl
                    label={LABEL}
                    options={options}
                    value={assigneeId === userId}
                    onChange={(isForSelf) => onChange(isForSelf ? userId : null)}
                />
            </FormField>
        );
    }
    return (
        <>
            <LookupField
                label={LABEL}
                value={assigneeId === null ? QUEUE_LABEL : (colleagueName ?? SELF_LABEL)}
                error={error}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen ? (
                <AssigneeSheet
                    title={LABEL}
                    queueLabel={QUEUE_LABEL}
                    selectedId={assigneeId}
                    onSelect={changeAssignee}
                    onClose={() => setIsSheetOpen(false)}
                />
            ) : null}
        </>
    );
};

export default AssigneeField;
