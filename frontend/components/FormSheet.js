/** A Sheet that asks `discardTitle` before closing while `hasChanges`. Mount it to open it. */
import confirmDiscard from '../helper/confirmDiscard.js';
import Sheet from './Sheet.js';

export default function FormSheet({ hasChanges, discardTitle, onClose, ...sheetProps }) {
    async function requestClose() {
        if (!hasChanges || (await confirmDiscard({ title: discardTitle }))) onClose();
    }

    return <Sheet isOpen canSwipeToClose={!hasChanges} onClose={requestClose} {...sheetProps} />;
}
