/** The posts in one Saved folder. */
import FolderOpen from 'iconsax-react-nativejs/dist/esm/FolderOpen';
import { useState } from 'react';
import FolderOptionsButton from '../components/5.2_Saved/FolderOptionsButton.js';
import SavedSyncStatus from '../components/5.2_Saved/SavedSyncStatus.js';
import SavedTile from '../components/5.2_Saved/SavedTile.js';
import SaveSheet from '../components/5.2_Saved/SaveSheet.js';
import EmptyState from '../components/EmptyState.js';
import PagedList from '../components/PagedList.js';
import PostGridSkeleton from '../components/post/PostGridSkeleton.js';
import { COLUMN_COUNT, TILE_MARGIN } from '../components/post/PostGridTile.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useFolder from '../hooks/useFolder.js';
import useFolderPosts from '../hooks/useFolderPosts.js';

export default function SavedFolder({ navigation, route }) {
    const { folderId } = route.params;
    const folder = useFolder(folderId);
    const list = useFolderPosts(folderId);
    const [postToMove, setPostToMove] = useState(null);
    // A folder that is known to be empty need not wait for its first page, even offline.
    const isPending = list.isPending && folder?.postCount !== 0;

    return (
        <Screen>
            <ScreenHeader
                title={folder?.name ?? 'Saved'}
                right={
                    folder && (
                        <FolderOptionsButton
                            folder={folder}
                            onDeleted={() => navigation.popTo('Saved')}
                        />
                    )
                }
            />
            <SavedSyncStatus />
            <PagedList
                list={{ ...list, isPending }}
                numColumns={COLUMN_COUNT}
                gutter={TILE_MARGIN}
                renderItem={({ item: post }) => (
                    <SavedTile
                        post={post}
                        onOpen={() =>
                            navigation.navigate('SavedPosts', { folderId, postId: post.id })
                        }
                        onMove={() => setPostToMove(post)}
                    />
                )}
                skeleton={<PostGridSkeleton />}
                emptyState={
                    <EmptyState
                        icon={FolderOpen}
                        title="No posts here"
                        message="Tap the bookmark on any post to save it."
                        actionLabel="Explore posts"
                        onAction={() => navigation.popTo('Tabs', { screen: 'Explore' })}
                    />
                }
            />
            {postToMove && (
                <SaveSheet
                    post={postToMove}
                    savedFolderId={folderId}
                    onClose={() => setPostToMove(null)}
                />
            )}
        </Screen>
    );
}
