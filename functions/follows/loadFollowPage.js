/** Reads a page of follows, newest first, as the visible members whose id is in `memberField`. */
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import loadPage from '../runtime/loadPage.js';
import buildMemberViews from './buildMemberViews.js';

const PAGE_SIZE = 20;

export default async function loadFollowPage(query, { memberField, cursor }, viewer) {
    const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
    const memberIds = page.records.map((follow) => follow[memberField]);
    const profiles = await loadVisibleProfiles(memberIds, viewer);
    const items = await buildMemberViews([...profiles.values()], viewer);
    return { items, nextCursor: page.nextCursor };
}
