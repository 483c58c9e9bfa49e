/** Finds the composite indexes that the emulator reports as used and that are not declared. */
import { sortBy, takeWhile } from 'es-toolkit';

// The report does not distinguish an equality filter from an ascending sort or range, and only the
// latter needs a composite index. These are the fields that queries compare only for equality.
const EQUALITY_FIELD_PATTERNS = [
    /(Id|Path|Type)$/,
    /^is[A-Z]/,
    /^searchPrefixes\./,
    /^(status|state|type|kind|action|category|handle|address|cell|parentCell|discoverable|vanish|enabled)$/,
];

function isEqualityFilter({ fieldPath, order, arrayConfig }) {
    const isEqualityField = EQUALITY_FIELD_PATTERNS.some((pattern) => pattern.test(fieldPath));
    return Boolean(arrayConfig) || (order === 'ASCENDING' && isEqualityField);
}

/** Firestore accepts the leading equality fields of an index in any order. */
function getIndexKey({ collectionGroup, queryScope, fields }) {
    const equalityFields = sortBy(takeWhile(fields, isEqualityFilter), ['fieldPath']);
    const fieldKeys = [...equalityFields, ...fields.slice(equalityFields.length)].map(
        ({ fieldPath, order, arrayConfig }) => `${fieldPath}:${order ?? arrayConfig}`,
    );
    return [collectionGroup, queryScope, ...fieldKeys].join(' ');
}

function toIndexDefinition({ index: { name, queryScope, fields } }) {
    return {
        collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
        queryScope,
        fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    };
}

export default function findMissingIndexes(usageReports, declaredIndexes) {
    const declaredKeys = new Set(declaredIndexes.map(getIndexKey));
    return usageReports
        .map(toIndexDefinition)
        .filter(({ fields }) => fields.length > 1 && !fields.every(isEqualityFilter))
        .filter((index) => !declaredKeys.has(getIndexKey(index)));
}
