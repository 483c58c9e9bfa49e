/** Lists the members tagged in a post, as far as the caller may see the post and each of them. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import loadVisiblePosts from './loadVisiblePosts.js';

const schema = z.object({ postId: idSchema });

async function listTaggedMembers({ postId }, context) {
    const post = (await loadVisiblePosts([postId], context)).get(postId);
    const profiles = await loadVisibleProfiles(post?.taggedUserIds ?? [], context.viewer);
    return { items: [...profiles.values()].map(toMemberSummary), nextCursor: null };
}

export default { schema, handler: listTaggedMembers };
