/**
 * Ranks a post by recency and likes: each doubling of its likes counts as 12 hours of recency.
 * The score does not depend on the current time, so stored scores never need a periodic rewrite.
 */
import { HOUR_MS } from '../domain/time.js';

const BOOST_PER_DOUBLING_MS = 12 * HOUR_MS;

export default function getExploreScore({ publishedAt, likeCount }) {
    return publishedAt + Math.round(Math.log2(1 + likeCount) * BOOST_PER_DOUBLING_MS);
}
