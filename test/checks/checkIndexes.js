/** The emulator runs any query without an index. This compares those it used with the declared. */
import { readFile } from 'node:fs/promises';
import { PROJECT_ID } from '../../dev/project.js';
import { getUrl } from '../../dev/stack/environment.js';
import findMissingIndexes from './findMissingIndexes.js';

/** Resolves with a list of problems, which is empty when the check passes. */
export default async function checkIndexes() {
    const database = `projects/${PROJECT_ID}/databases/(default)`;
    const response = await fetch(
        `${getUrl('firestore')}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`,
    );
    if (!response.ok) {
        return [`The emulator's index usage report returned status ${response.status}.`];
    }
    const { reports = [] } = await response.json();
    const { indexes } = JSON.parse(await readFile('firestore.indexes.json', 'utf8'));
    return findMissingIndexes(reports, indexes).map(
        (index) => `firestore.indexes.json lacks ${JSON.stringify(index)}`,
    );
}
