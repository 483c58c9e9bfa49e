import { readFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import { listCollectionNames, readSourceFiles } from '../support/sourceFiles.js';
import createMatrixProject, { ROLES } from './createMatrixProject.js';
import rows from './matrixRows.js';

const RULES = readFileSync('firestore.rules', 'utf8');
const MATRIX_TIMEOUT_MS = 120_000;
const NO_ACCESS = { get: [], list: [], create: [], update: [], delete: [] };

test('the matrix has one row for each collection in the source', () => {
    expect(rows.map(({ name }) => name).sort()).toEqual(listCollectionNames());
});

describe('the roles that may get, list, create, update and delete', () => {
    const allowedByCollection = Object.fromEntries(rows.map(({ name }) => [name, {}]));

    /**
     * Roles run one at a time, because concurrent writes to a document can time out on its lock.
     * The owner goes last, so that their write does not change what the other roles request.
     */
    async function listAllowedRoles(project, operation, row) {
        const [ownerRole, ...otherRoles] = ROLES;
        const isAllowedByRole = {};
        for (const role of [...otherRoles, ownerRole]) {
            isAllowedByRole[role] = await project.isAllowed(operation, row, role);
        }
        return ROLES.filter((role) => isAllowedByRole[role]);
    }

    function runOperations(project, operations) {
        return Promise.all(
            rows.map(async (row) => {
                for (const operation of operations) {
                    allowedByCollection[row.name][operation] = await listAllowedRoles(
                        project,
                        operation,
                        row,
                    );
                }
            }),
        );
    }

    beforeAll(async () => {
        const project = await createMatrixProject('matrix', RULES);
        await runOperations(project, ['create']);
        await project.seedRowDocuments();
        await runOperations(project, ['get', 'list', 'update', 'delete']);
    }, MATRIX_TIMEOUT_MS);

    test.each(rows)('$name', ({ name, allowed }) => {
        expect(allowedByCollection[name]).toEqual({ ...NO_ACCESS, ...allowed });
    });
});

describe('rule lookups in a query, of which the emulator allows 20 and production 10', () => {
    const queries = rows.flatMap((row) => (row.allowed.list ?? []).map((role) => ({ row, role })));

    /** Returns the queries that are allowed when every list rule makes `lookupCount` more lookups. */
    async function listAllowedQueries(lookupCount) {
        const lookups = range(lookupCount).map((index) => `!hasDocument('padding', '${index}')`);
        const rules = RULES.replace(
            /(allow [\w, ]*(?:read|list)[\w, ]*: if )([^;]+);/g,
            `$1${lookups.join(' && ')} && ($2);`,
        );
        const project = await createMatrixProject(`lookups-${lookupCount}`, rules);
        await project.seedRowDocuments();
        const results = await Promise.all(
            queries.map(({ row, role }) => project.isAllowed('list', row, role)),
        );
        return queries.filter((_query, index) => results[index]);
    }

    test('every allowed query passes with 10 lookups added', async () => {
        expect(await listAllowedQueries(10)).toEqual(queries);
    });

    test('every query fails with 20 added, so the emulator counts them', async () => {
        expect(await listAllowedQueries(20)).toEqual([]);
    });

    test('the app sends no disjunction, which would repeat the lookups for each value', () => {
        const disjunctions = readSourceFiles('backend').flatMap(
            (source) => source.match(/'(in|array-contains-any)'|[^.\w]or\(/g) ?? [],
        );
        expect(disjunctions).toEqual([]);
    });
});
