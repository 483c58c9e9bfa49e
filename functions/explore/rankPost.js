/** Trigger: lists a post in Explore when it is published, raises it with likes, and unlists it. */
import { isEligiblePost } from './eligibility.js';
import syncExploreEntry from './syncExploreEntry.js';

export default async function rankPost({ id, before, after }) {
    const hasEligibilityChanged = isEligiblePost(before) !== isEligiblePost(after);
    const hasGainedLikes = isEligiblePost(after) && after.likeCount > before?.likeCount;
    if (hasEligibilityChanged || hasGainedLikes) await syncExploreEntry(id);
}
