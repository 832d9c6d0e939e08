import { SectionHeader } from '../../../components/common';
import { useStyles } from '../../../theme';

/** With `onOpenSearch`, the heading has a "Search and filter" link. */
const TaskSectionHeader = ({ title, onOpenSearch }) => {
    const styles = useStyles(createStyles);
    return (
        <SectionHeader
            title={title}
            actionLabel="Search and filter"
            onAction={onOpenSearch}
            style={onOpenSearch && styles.withLink}
        />
    );
};

const createStyles = ({ sizes }) => ({
    // The next list cell would cover a touch target that overflowed the heading.
    withLink: { minHeight: sizes.touchTarget },
});

export default TaskSectionHeader;
