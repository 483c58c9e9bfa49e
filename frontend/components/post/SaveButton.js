/** The bookmark on a post. It opens the sheet that saves, moves or unsaves the post. */
import ArchiveAdd from 'iconsax-react-nativejs/dist/esm/ArchiveAdd';
import ArchiveTick from 'iconsax-react-nativejs/dist/esm/ArchiveTick';
import { useState } from 'react';
import { applyWriteToPost } from '../../../backend/saved/savedWrites.js';
import useSavedWrites from '../../hooks/useSavedWrites.js';
import { colors } from '../../theme.js';
import SaveSheet from '../5.2_Saved/SaveSheet.js';
import IconButton from '../IconButton.js';

export default function SaveButton({ post }) {
    const writes = useSavedWrites(({ type, id }) => id === post.id || type === 'deleteFolder');
    const { savedFolderId } = writes.reduce(applyWriteToPost, post);
    // The state holds its own post, because a list refresh can recycle this card for another.
    const [sheetProps, setSheetProps] = useState(null);

    return (
        <>
            <IconButton
                icon={savedFolderId ? ArchiveTick : ArchiveAdd}
                iconVariant={savedFolderId ? 'Bold' : 'Linear'}
                label={savedFolderId ? 'Saved. Move or unsave' : 'Save'}
                color={colors.onPhoto}
                onPress={() => setSheetProps({ post, savedFolderId })}
            />
            {sheetProps && <SaveSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
        </>
    );
}
