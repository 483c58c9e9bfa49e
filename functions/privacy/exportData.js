/** Returns a page of the caller's export as `[{ section, records }]`. The app joins the pages. */
import { cloneDeepWith, compact } from 'es-toolkit';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { HOUR_MS } from '../domain/time.js';
import loadRecords from '../runtime/loadRecords.js';
import sections from './exportSections.js';
import { MEMBER_DOCUMENTS, queryMemberDocuments } from './memberDocuments.js';

const PAGE_SIZE = 1000;
const EXPORTED_ROWS = Object.values(sections).map((section) =>
    MEMBER_DOCUMENTS.find((row) => row.export === section),
);

const schema = z.object({
    cursor: z.object({ section: z.enum(Object.keys(sections)), afterId: idSchema }).nullish(),
});

function toIsoRecord(snapshot) {
    const formatTimestamp = (value) =>
        value instanceof Timestamp ? value.toDate().toISOString() : undefined;
    return { id: snapshot.id, ...cloneDeepWith(snapshot.data(), formatTimestamp) };
}

async function buildEntries(records, { toEntry, getMemberId }, context) {
    if (!getMemberId) return compact(records.map((record) => toEntry(record, context)));

    const profiles = await loadRecords('profiles', compact(records.map(getMemberId)));
    return records.map((record) => {
        const profile = profiles.get(getMemberId(record));
        return {
            ...toEntry(record, context),
            handle: profile?.status === 'active' ? profile.handle : null,
        };
    });
}

async function readSection(row, { userId, afterId, limit }) {
    const query = queryMemberDocuments(row, userId);
    const resumed = afterId ? query.orderBy(FieldPath.documentId()).startAfter(afterId) : query;
    const { docs } = await resumed.limit(limit + 1).get();
    return { docs: docs.slice(0, limit), isComplete: docs.length <= limit };
}

async function exportData({ cursor }, context) {
    const startIndex = cursor ? Object.keys(sections).indexOf(cursor.section) : 0;
    const items = [];
    let documentCount = 0;

    for (const row of EXPORTED_ROWS.slice(startIndex)) {
        const section = row.export.name;
        const { docs, isComplete } = await readSection(row, {
            userId: context.viewer.id,
            afterId: section === cursor?.section ? cursor.afterId : null,
            limit: Math.max(1, PAGE_SIZE - documentCount),
        });
        items.push({
            section,
            records: await buildEntries(docs.map(toIsoRecord), row.export, context),
        });
        if (!isComplete) return { items, nextCursor: { section, afterId: docs.at(-1).id } };
        documentCount += docs.length;
    }
    return { items, nextCursor: null };
}

export default {
    schema,
    access: 'memberOrBanned',
    rateLimit: { limit: 500, windowMs: HOUR_MS },
    handler: exportData,
};
