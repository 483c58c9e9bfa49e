/** Reads the product's source, so that tables in tests can be checked for completeness. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';

const COLLECTION_PATTERNS = [
    /\b(?:collection|loadRecords?|queryByConversation|watchRecords|fetchPage|getData)\(\s*'(\w+)'/g,
    /\b(?:doc|\w+Record|getRef)\(\s*[`'](\w+)\//g,
    /match \/(\w+)\/\{\w+\} /g,
];

export function readSourceFiles(directory) {
    return readdirSync(directory, { recursive: true })
        .filter((path) => path.endsWith('.js') && !path.includes('node_modules'))
        .map((path) => readFileSync(join(directory, path), 'utf8'));
}

/** Returns the sorted names of the collections that the server, the app or the rules refer to. */
export function listCollectionNames() {
    const source = [
        ...['functions', 'backend'].flatMap(readSourceFiles),
        readFileSync('firestore.rules', 'utf8'),
    ].join('\n');
    const matches = COLLECTION_PATTERNS.flatMap((pattern) => [...source.matchAll(pattern)]);
    return uniq(matches.map(([, name]) => name)).sort();
}
