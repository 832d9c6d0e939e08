import ListRow from './ListRow';

const RadioRow = ({ isChecked, ...rowProps }) => (
    <ListRow
        role="radio"
        aria-checked={isChecked}
        icon={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
        iconTone={isChecked ? 'accent' : 'secondary'}
        hasChevron={false}
        {...rowProps}
    />
);

export default RadioRow;
