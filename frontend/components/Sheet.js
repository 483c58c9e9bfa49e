/**
 * A modal bottom sheet, mounted only while `isOpen`. Size 'auto' fits and scrolls its children;
 * size 'tall' has a fixed height for a PagedSheetList and pins `footer` under it.
 */
import SheetModal from './SheetModal.js';

export default function Sheet({ isOpen, ...modalProps }) {
    // On unmount the library animates the sheet out with the contents of its last render.
    return isOpen ? <SheetModal {...modalProps} /> : null;
}
