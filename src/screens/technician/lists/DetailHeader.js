import { useContext } from 'react';

import { ScreenHeader } from '../../../components/common';
import { IsBesideListContext } from './IsBesideListContext';

/** Calls `onClose` from Back, or from Close while the list's own Back button is beside it. */
const DetailHeader = ({ onClose, ...headerProps }) => {
    const isBesideList = useContext(IsBesideListContext);
    const buttonProps = isBesideList ? { onClose } : { onBack: onClose };
    return <ScreenHeader {...headerProps} {...buttonProps} />;
};

export default DetailHeader;
