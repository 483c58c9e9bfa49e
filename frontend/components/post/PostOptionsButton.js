/** The "more" button on a card, and the sheets that it leads to. */
import More from 'iconsax-react-nativejs/dist/esm/More';
import { useState } from 'react';
import { colors } from '../../theme.js';
import IconButton from '../IconButton.js';
import ReportSheet from '../report/ReportSheet.js';
import EditCaptionSheet from './EditCaptionSheet.js';
import PostOptionsSheet from './PostOptionsSheet.js';

export default function PostOptionsButton({ post }) {
    // The state holds its own post, because a list refresh can recycle this card for another.
    const [sheet, setSheet] = useState(null);
    const closeSheet = () => setSheet(null);

    return (
        <>
            <IconButton
                icon={More}
                label="Post options"
                color={colors.onPhoto}
                onPress={() => setSheet({ name: 'options', post })}
            />
            {sheet?.name === 'options' && (
                <PostOptionsSheet
                    post={sheet.post}
                    onEditCaption={() => setSheet({ ...sheet, name: 'caption' })}
                    onReport={() => setSheet({ ...sheet, name: 'report' })}
                    onClose={closeSheet}
                />
            )}
            {sheet?.name === 'caption' && (
                <EditCaptionSheet post={sheet.post} onClose={closeSheet} />
            )}
            {sheet?.name === 'report' && (
                <ReportSheet
                    title="Report post"
                    targetType="post"
                    targetId={sheet.post.id}
                    member={sheet.post.author}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
