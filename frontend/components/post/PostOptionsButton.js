/** The "more" button on a card. Its options need a listener, so they mount only while open. */
import More from 'iconsax-react-nativejs/dist/esm/More';
import { useState } from 'react';
import { PostOptionsSheet } from '../../deferred/sheets.js';
import { colors } from '../../theme.js';
import IconButton from '../IconButton.js';

export default function PostOptionsButton({ post }) {
    // The state holds its own post, because a list refresh can recycle this card for another.
    const [openPost, setOpenPost] = useState(null);

    return (
        <>
            <IconButton
                icon={More}
                label="Post options"
                color={colors.onPhoto}
                onPress={() => setOpenPost(post)}
            />
            {openPost && <PostOptionsSheet post={openPost} onClose={() => setOpenPost(null)} />}
        </>
    );
}
