/** Reads a page of follows, newest first, as the visible members whose id is in `memberField`. */
import loadPage from '../runtime/loadPage.js';
import loadMemberViews from './loadMemberViews.js';

const PAGE_SIZE = 20;

export default async function loadFollowPage(query, { memberField, cursor }, viewer) {
    const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
    const memberIds = page.records.map((follow) => follow[memberField]);
    return { items: await loadMemberViews(memberIds, viewer), nextCursor: page.nextCursor };
}
