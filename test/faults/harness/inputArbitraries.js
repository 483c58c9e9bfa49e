/** Derives fast-check arbitraries from a zod schema, so that a new action needs no generator. */
import { cloneDeep, mapValues } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

const ODD_STRINGS = [
    '',
    ' \t\n',
    '\u0000',
    'ab\ud83d',
    '\udc00cd',
    '\u202eevil',
    '\u200b\u200d',
    '\ufeff\uffff',
    '👨‍👩‍👧‍👦🏋🏽‍♀️',
    'İßǅﷺ',
    'مرحبا',
    `e${'\u0301'.repeat(90)}`,
    '.',
    '..',
    'a/b',
    'a.b',
    '`a`[0]*~',
    '_',
    'a__',
    '__name__',
    '__proto__',
    'constructor',
    '<b>\'"%s${x}\\',
    'x'.repeat(128),
    '𝔵'.repeat(50),
];
const HUGE_STRINGS = [
    'x'.repeat(2000),
    '💪'.repeat(25_000),
    '\u0301'.repeat(50_000),
    'x'.repeat(1_000_000),
];
const NUMBERS = [
    0,
    -1,
    1,
    0.5,
    18,
    51.5,
    90,
    -90,
    180,
    -180,
    840,
    1e-320,
    Number.MAX_SAFE_INTEGER,
    -1e308,
];
/** One value of each string format that a schema requires. */
const FORMATTED_STRINGS = [
    'ana@example.com',
    '+447700900123',
    '123456',
    '1995-04-12',
    '9999-12-31',
    'render@index.js:1:1',
    '00000000-0000-4000-8000-000000000002',
];
const SCALARS = [...ODD_STRINGS, ...FORMATTED_STRINGS, ...NUMBERS, true, false, null];

const invalidValue = fc.oneof(
    fc.constantFrom(...SCALARS),
    fc.constantFrom(...HUGE_STRINGS),
    fc.constantFrom([], [[]], {}, { toString: 1, valueOf: 1 }, Array(5000).fill('a')),
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

function createScalar(schema, fieldName, knownValues) {
    const filterValid = (values) => values.filter((value) => schema.safeParse(value).success);
    const { entries = {}, values = [] } = schema.def;
    const samples = filterValid([...SCALARS, ...Object.values(entries), ...values]);
    if (samples.length === 0) {
        throw new Error(`No sample is valid for the field "${fieldName}". Add one to SCALARS.`);
    }
    const known = filterValid(knownValues[fieldName] ?? []);
    if (known.length === 0) return fc.constantFrom(...samples);
    return fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom(...known) },
        fc.constantFrom(...samples),
    );
}

/**
 * Generates input of the schema's types, filled with unusual values, which reaches the handler.
 * @param knownValues The ids of existing documents, by field name.
 */
export function createWellTypedInput(schema, knownValues, fieldName) {
    const createChild = (child, childName = fieldName) =>
        createWellTypedInput(child, knownValues, childName);

    switch (schema.def.type) {
        case 'object':
            return fc.record(mapValues(schema.shape, createChild), { noNullPrototype: true });
        case 'union':
            return fc.oneof(...schema.options.map((option) => createChild(option)));
        case 'array':
            return fc.array(createChild(schema.element), { maxLength: 2 });
        case 'nullable':
            return fc.option(createChild(schema.unwrap()), { freq: 2 });
        case 'optional':
        case 'default':
            return createChild(schema.unwrap());
        case 'pipe':
            if (schema.in.def.type === 'array') return createChild(schema.in);
            return createScalar(schema, fieldName, knownValues);
        default:
            return createScalar(schema, fieldName, knownValues);
    }
}

function listPaths(value) {
    if (value === null || typeof value !== 'object') return [];
    return Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map((path) => [key, ...path]),
    ]);
}

/** Replaces one field at any depth, or the whole input, with a value of any type or size. */
export function createCorruptedInput(wellTypedInput) {
    return fc.tuple(wellTypedInput, fc.nat(), invalidValue).map(([input, pathIndex, value]) => {
        const request = cloneDeep({ input });
        const paths = listPaths(request);
        return set(request, paths[pathIndex % paths.length], value).input;
    });
}
