/** A post's bookmark, which counts queued saves. `onPress` receives the post's folder id, or null. */
import ArchiveAdd from 'iconsax-react-nativejs/dist/esm/ArchiveAdd';
import ArchiveTick from 'iconsax-react-nativejs/dist/esm/ArchiveTick';
import { useStore } from 'zustand';
import outboxStore from '../../../backend/outbox/outboxStore.js';
import { applyWriteToPost, isQueuedSavedWrite } from '../../../backend/saved/savedWrites.js';
import { colors } from '../../theme.js';
import IconButton from '../IconButton.js';

export default function BookmarkButton({ post, onPress }) {
    const savedFolderId = useStore(
        outboxStore,
        ({ entries }) =>
            entries.filter(isQueuedSavedWrite).reduce(applyWriteToPost, post).savedFolderId,
    );
    return (
        <IconButton
            icon={savedFolderId ? ArchiveTick : ArchiveAdd}
            iconVariant={savedFolderId ? 'Bold' : 'Linear'}
            label={savedFolderId ? 'Saved. Move or unsave' : 'Save'}
            color={colors.onPhoto}
            onPress={() => onPress(savedFolderId)}
        />
    );
}
