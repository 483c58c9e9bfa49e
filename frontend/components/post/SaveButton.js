/** The bookmark on a post, and the sheet that saves, moves or unsaves the post. */
import { useState } from 'react';
import { SaveSheet } from '../../deferred/sheets.js';
import BookmarkButton from './BookmarkButton.js';

export default function SaveButton({ post }) {
    // The state holds its own post, because a list refresh can recycle this card for another.
    const [sheetProps, setSheetProps] = useState(null);

    return (
        <>
            <BookmarkButton
                post={post}
                onPress={(savedFolderId) => setSheetProps({ post, savedFolderId })}
            />
            {sheetProps && <SaveSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
        </>
    );
}
