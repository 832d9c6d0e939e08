import ModalPortal from './ModalPortal';
import SheetLayout from './SheetLayout';

/** A modal sheet, with the props of SheetLayout. Its content is mounted only while it is visible. */
const BottomSheet = ({ isVisible = true, ...layoutProps }) =>
    isVisible ? (
        <ModalPortal>
            <SheetLayout {...layoutProps} />
        </ModalPortal>
    ) : null;

export default BottomSheet;
