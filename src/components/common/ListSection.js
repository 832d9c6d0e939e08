import { Children, Fragment } from 'react';
import { View } from 'react-native';

import ListDivider from './ListDivider';
import Panel from './Panel';
import SectionHeader from './SectionHeader';

/** A panel with a divider between its direct children, under an optional SectionHeader. */
const ListSection = ({ children, style, ...headerProps }) => {
    const rows = Children.toArray(children);
    return (
        <View style={style}>
            {headerProps.title ? <SectionHeader {...headerProps} /> : null}
            {rows.length > 0 ? (
                <Panel isPadded={false}>
                    {rows.map((row, index) => (
                        <Fragment key={row.key}>
                            {index > 0 ? <ListDivider /> : null}
                            {row}
                        </Fragment>
                    ))}
                </Panel>
            ) : null}
        </View>
    );
};

export default ListSection;
