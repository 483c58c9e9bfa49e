/** A Saved folder as a deck, opened at the tapped tile. */
import DeckScreen from '../components/post/DeckScreen.js';
import useFolder from '../hooks/useFolder.js';
import useFolderPosts from '../hooks/useFolderPosts.js';

export default function SavedPosts({ route }) {
    const { folderId, postId } = route.params;
    const folder = useFolder(folderId);
    const list = useFolderPosts(folderId, { refetchOnMount: false });
    const items = list.items.filter((post) => !post.isUnavailable);
    return <DeckScreen title={folder?.name ?? 'Saved'} list={{ ...list, items }} postId={postId} />;
}
