/** A post's like state, including a like that is still in the outbox. */
import applyLike from '../../backend/likes/applyLike.js';
import setLiked from '../../backend/likes/setLiked.js';
import playHaptic from '../helper/playHaptic.js';
import showError from '../helper/showError.js';
import useOutboxEntries from './useOutboxEntries.js';

export default function usePostLike(post) {
    const queuedLike = useOutboxEntries(
        ({ type, id, state }) => type === 'like' && id === post.id && state !== 'failed',
    ).at(-1);
    const { isLiked, likeCount } = queuedLike ? applyLike(post, queuedLike.payload.isLiked) : post;

    function changeLike(shouldLike) {
        if (shouldLike) playHaptic();
        if (shouldLike !== isLiked) setLiked(post.id, shouldLike).catch(showError);
    }

    // The server's count trails a new like by a moment.
    return { isLiked, likeCount: Math.max(likeCount, isLiked ? 1 : 0), changeLike };
}
