/** Validates a pending post and attaches its media. Returns the fields to publish it with. */
import parseInput from '../domain/parseInput.js';
import { postSchema } from '../domain/postSchemas.js';
import { toLocalDate } from '../domain/time.js';
import { createTransformationDatesSchema } from '../domain/transformations.js';
import attachMedia from '../media/attachMedia.js';
import listPhotoFiles from '../media/listPhotoFiles.js';
import processVideo from '../video/processVideo.js';
import resolveTags from './resolveTags.js';

function validateTransformationDates({ media: [before, after], utcOffsetMin }, now) {
    const schema = createTransformationDatesSchema(toLocalDate(now, utcOffsetMin));
    parseInput(schema, { beforeDate: before.date, afterDate: after.date });
}

async function prepareMedia(media, parent, context) {
    const files = media.filter(({ kind }) => kind === 'image').flatMap(listPhotoFiles);
    if (files.length > 0) await attachMedia({ files, ...parent }, context);
    return Promise.all(
        media.map((item) => (item.kind === 'video' ? processVideo(item, parent, context) : item)),
    );
}

export default async function preparePost(post, context) {
    const content = parseInput(postSchema, post);
    if (content.type === 'transformation') validateTransformationDates(content, context.now);

    const parent = { ownerId: post.authorId, parentPath: `posts/${post.id}` };
    const media = await prepareMedia(content.media, parent, context);
    return { ...content, media, ...(await resolveTags(content, post.authorId)) };
}
