/** Reads a page of matches by id. Any other order would need a composite index for each prefix. */
import { FieldPath } from 'firebase-admin/firestore';
import { toRecord } from '../domain/records.js';

const PAGE_SIZE = 20;

/** @returns `{ records, lastId }`. `lastId` is null on the last page. */
export default async function loadMatchPage(query, afterId) {
    const ordered = query.orderBy(FieldPath.documentId());
    const { docs } = await (afterId ? ordered.startAfter(afterId) : ordered).limit(PAGE_SIZE).get();
    return { records: docs.map(toRecord), lastId: docs[PAGE_SIZE - 1]?.id ?? null };
}
