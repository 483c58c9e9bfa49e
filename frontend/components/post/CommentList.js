/** A post's full caption, the member's queued comments, then everyone's, newest first. */
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import getCommentsQuery from '../../../backend/comments/getCommentsQuery.js';
import useOutboxEntries from '../../hooks/useOutboxEntries.js';
import usePagedList from '../../hooks/usePagedList.js';
import useSession from '../../hooks/useSession.js';
import EmptyState from '../EmptyState.js';
import PagedSheetList from '../PagedSheetList.js';
import CommentOptionsButton from './CommentOptionsButton.js';
import CommentRow from './CommentRow.js';

export default function CommentList({ post }) {
    const { profile } = useSession();
    const list = usePagedList(getCommentsQuery(post.id));
    const entries = useOutboxEntries(
        ({ type, payload }) => type === 'comment' && payload.postId === post.id,
    );

    // A new comment is the first row under the caption, which can be off screen.
    const listRef = useRef(null);
    const captionHeightRef = useRef(0);
    const newestSequence = entries.at(-1)?.sequence;
    useEffect(() => {
        if (newestSequence) listRef.current.scrollToOffset({ offset: captionHeightRef.current });
    }, [newestSequence]);

    function trackCaptionHeight({ nativeEvent }) {
        captionHeightRef.current = nativeEvent.layout.height;
    }

    const queuedComments = entries
        .filter((entry) => !list.items.some((comment) => comment.id === entry.id))
        .map((entry) => ({ id: entry.id, author: profile, text: entry.payload.text, entry }))
        .reverse();
    const caption = { author: post.author, text: post.caption, createdAt: post.publishedAt };

    function renderComment({ item: comment }) {
        const optionsButton = (
            <CommentOptionsButton comment={comment} postAuthorId={post.authorId} />
        );
        return <CommentRow comment={comment} right={!comment.entry && optionsButton} />;
    }

    return (
        <PagedSheetList
            ref={listRef}
            list={list}
            data={[...queuedComments, ...list.items]}
            renderItem={renderComment}
            ListHeaderComponent={
                <View onLayout={trackCaptionHeight}>
                    {Boolean(post.caption) && <CommentRow comment={caption} />}
                </View>
            }
            emptyState={<EmptyState message="No comments yet. Be the first." />}
        />
    );
}
