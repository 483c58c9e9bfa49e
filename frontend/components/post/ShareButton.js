/** Shares a post or reel to chats. */
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useState } from 'react';
import { ShareSheet } from '../../deferred/sheets.js';
import { colors } from '../../theme.js';
import IconButton from '../IconButton.js';

export default function ShareButton({ post, ...buttonProps }) {
    const [sharedPostId, setSharedPostId] = useState(null);
    return (
        <>
            <IconButton
                icon={Send2}
                iconVariant="Bold"
                iconSize={22}
                label="Share to chat"
                color={colors.onPhoto}
                onPress={() => setSharedPostId(post.id)}
                {...buttonProps}
            />
            {sharedPostId && (
                <ShareSheet postId={sharedPostId} onClose={() => setSharedPostId(null)} />
            )}
        </>
    );
}
