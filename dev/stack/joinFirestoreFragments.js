/** Joins the per-area files in firestore/ into firestore.rules and firestore.indexes.json. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { isEqual, sortBy, uniqWith } from 'es-toolkit';

function readFragments(extension) {
    const names = readdirSync('firestore').filter((name) => name.endsWith(extension));
    return sortBy(names, [(name) => (name.startsWith('common.') ? '' : name)]).map((name) =>
        readFileSync(`firestore/${name}`, 'utf8'),
    );
}

function writeIfChanged(filePath, content) {
    if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
        writeFileSync(filePath, content);
    }
}

export default function joinFirestoreFragments() {
    const body = readFragments('.rules')
        .join('\n')
        .replace(/^(?=.)/gm, '        ');
    writeIfChanged(
        'firestore.rules',
        `rules_version = '2';\n\nservice cloud.firestore {\n    match /databases/{database}/documents {\n${body}    }\n}\n`,
    );

    const fragments = readFragments('.indexes.json').map((text) => JSON.parse(text));
    const collectEntries = (key) =>
        uniqWith(
            fragments.flatMap((fragment) => fragment[key] ?? []),
            isEqual,
        );
    const joined = {
        indexes: collectEntries('indexes'),
        fieldOverrides: collectEntries('fieldOverrides'),
    };
    writeIfChanged('firestore.indexes.json', `${JSON.stringify(joined, null, 4)}\n`);
}
