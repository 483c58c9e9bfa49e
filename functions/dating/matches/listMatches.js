/** Returns a page of the caller's matches. `card` is null while its member has dating off. */
import * as z from 'zod';
import { cursorSchema } from '../../domain/commonSchemas.js';
import toMemberSummary from '../../domain/toMemberSummary.js';
import loadVisibleProfiles from '../../profiles/loadVisibleProfiles.js';
import { db } from '../../runtime/firebase.js';
import loadPage from '../../runtime/loadPage.js';
import loadRecords from '../../runtime/loadRecords.js';
import { toCardView, toDater } from '../cards/daters.js';

const PAGE_SIZE = 20;

async function listMatches({ cursor }, { viewer, now }) {
    const query = db
        .collection('matches')
        .where('userIds', 'array-contains', viewer.id)
        .where('state', '==', 'active');
    const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
    const getOtherId = (match) => match.userIds.find((userId) => userId !== viewer.id);
    const otherIds = page.records.map(getOtherId);
    const [profiles, cards] = await Promise.all([
        loadVisibleProfiles(otherIds, viewer),
        loadRecords('datingCards', [viewer.id, ...otherIds]),
    ]);

    function buildMatchView(match) {
        const profile = profiles.get(getOtherId(match));
        const dater = toDater(cards.get(profile.id), profile);
        return {
            id: match.id,
            conversationId: match.conversationId,
            createdAt: match.createdAt,
            member: toMemberSummary(profile),
            card: dater?.enabled ? toCardView(dater, cards.get(viewer.id), now) : null,
        };
    }

    const visibleMatches = page.records.filter((match) => profiles.has(getOtherId(match)));
    return { items: visibleMatches.map(buildMatchView), nextCursor: page.nextCursor };
}

export default { schema: z.object({ cursor: cursorSchema }), handler: listMatches };
