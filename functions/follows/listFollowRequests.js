/** Returns a page of the members who asked to follow the caller. */
import * as z from 'zod';
import { cursorSchema } from '../domain/commonSchemas.js';
import loadFollowPage from './loadFollowPage.js';
import queryFollowRequests from './queryFollowRequests.js';

const schema = z.object({ cursor: cursorSchema });

function listFollowRequests({ cursor }, { viewer }) {
    const query = queryFollowRequests(viewer.id);
    return loadFollowPage(query, { memberField: 'followerId', cursor }, viewer);
}

export default { schema, handler: listFollowRequests };
