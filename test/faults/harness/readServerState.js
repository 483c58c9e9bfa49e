/** Lists every document and file as text, without the values that differ between equivalent runs. */
import { inspect } from 'node:util';
import { cloneDeepWith, omit } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { readAllDocuments } from './bulkData.js';

/** A UUID, a 256-bit key or hash, or a document id that Firestore generated. */
const RANDOM_ID_PATTERN =
    /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|[\da-f]{64}|(?<=\/)[\da-z]{20}\b/gi;
const EPOCH_MS_PATTERN = /\b\d{13}\b/g;
/** These record how often a handler ran. */
const BOOKKEEPING_FIELDS = ['countedAt', 'timelineVersion'];

function maskRandomValues(text) {
    return text.replace(RANDOM_ID_PATTERN, '<random>').replace(EPOCH_MS_PATTERN, '<time>');
}

/** Rate limits sample events at random, and a withdrawn Activity row equals one never written. */
function isComparable(snapshot) {
    return snapshot.ref.parent.id !== 'rateLimits' && snapshot.get('isListed') !== false;
}

function formatDocument(snapshot) {
    const data = cloneDeepWith(omit(snapshot.data(), BOOKKEEPING_FIELDS), (value) =>
        value instanceof Timestamp ? value.toMillis() : undefined,
    );
    return `${snapshot.ref.path} ${inspect(data, { sorted: true, depth: null, compact: true, breakLength: Infinity })}`;
}

export default async function readServerState({ mediaStore }) {
    const documents = (await readAllDocuments()).filter(isComparable);
    const files = mediaStore.listIds().map((id) => `file ${id}`);
    return [...documents.map(formatDocument), ...files].map(maskRandomValues).sort();
}
