import { useContext } from 'react';

import { ScreenHeader } from '../../../components/common';
import { TwoPaneContext } from './TwoPaneContext';

/** Calls `onClose` from Back, or from Close while the list's own Back button is beside it. */
const DetailHeader = ({ onClose, ...headerProps }) => {
    const { hasTwoPanes } = useContext(TwoPaneContext);
    const buttonProps = hasTwoPanes ? { onClose } : { onBack: onClose };
    return <ScreenHeader {...headerProps} {...buttonProps} />;
};

export default DetailHeader;
