/** Likes or unlikes a post. A like that changes nothing still plays the haptic. */
import getIsLiked from '../../backend/likes/getIsLiked.js';
import setLiked from '../../backend/likes/setLiked.js';
import outboxStore from '../../backend/outbox/outboxStore.js';
import playHaptic from './playHaptic.js';
import showError from './showError.js';

export default function changeLike(post, shouldLike) {
    if (shouldLike) playHaptic();
    const isLiked = getIsLiked(post, outboxStore.getState().entries);
    if (shouldLike !== isLiked) setLiked(post.id, shouldLike).catch(showError);
}
