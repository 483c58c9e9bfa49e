/** A FlatList that scrolls inside a tall Sheet and hands a pull at its top to the sheet. */
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';

export default function SheetList(listProps) {
    return (
        <BottomSheetFlatList
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            {...listProps}
        />
    );
}
