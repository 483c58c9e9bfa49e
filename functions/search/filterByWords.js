/** Narrows a query to the documents that have a word starting with each of `words`. */
import { FieldPath } from 'firebase-admin/firestore';
import { MAX_INDEXED_WORDS } from '../domain/searchTerms.js';

export default function filterByWords(query, words) {
    return [...new Set(words)]
        .slice(0, MAX_INDEXED_WORDS)
        .reduce(
            (filtered, word) => filtered.where(new FieldPath('searchPrefixes', word), '==', true),
            query,
        );
}
