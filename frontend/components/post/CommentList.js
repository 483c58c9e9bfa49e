/** A post's full caption, the member's queued comments, then everyone's, newest first. */
import getCommentsQuery from '../../../backend/comments/getCommentsQuery.js';
import useOutboxEntries from '../../hooks/useOutboxEntries.js';
import usePagedList from '../../hooks/usePagedList.js';
import useSession from '../../hooks/useSession.js';
import EmptyState from '../EmptyState.js';
import PagedListFooter from '../PagedListFooter.js';
import QueryState from '../QueryState.js';
import RowSkeletons from '../RowSkeletons.js';
import SheetList from '../SheetList.js';
import CommentRow from './CommentRow.js';

export default function CommentList({ post }) {
    const { profile } = useSession();
    const list = usePagedList(getCommentsQuery(post.id));
    const entries = useOutboxEntries(
        ({ type, payload }) => type === 'comment' && payload.postId === post.id,
    );

    const queuedComments = entries
        .filter((entry) => !list.items.some((comment) => comment.id === entry.id))
        .map((entry) => ({ id: entry.id, author: profile, text: entry.payload.text, entry }))
        .reverse();
    const caption = { author: post.author, text: post.caption, createdAt: post.publishedAt };

    return (
        <SheetList
            data={[...queuedComments, ...list.items]}
            keyExtractor={(comment) => comment.id}
            renderItem={({ item }) => <CommentRow comment={item} />}
            ListHeaderComponent={post.caption ? <CommentRow comment={caption} /> : null}
            ListEmptyComponent={
                <QueryState query={list} skeleton={<RowSkeletons count={3} />}>
                    <EmptyState message="No comments yet. Be the first." />
                </QueryState>
            }
            ListFooterComponent={<PagedListFooter list={list} />}
            onEndReached={list.loadMore}
        />
    );
}
