import fc from 'fast-check';
import { addReportToCase, isUrgentReason } from '../../functions/domain/moderation.js';
import { REPORT_REASON_LABELS } from '../../functions/domain/reportSchemas.js';

const OPTIONS = { seed: 10 };
const reportArbitrary = fc
    .record({
        reason: fc.constantFrom(...Object.keys(REPORT_REASON_LABELS)),
        createdAt: fc.integer({ min: 1, max: 4e12 }),
    })
    .map((report) => ({ ...report, targetType: 'post', targetId: 'a', content: report.createdAt }));
const reportsArbitrary = fc.array(reportArbitrary, { minLength: 1, maxLength: 4 });

const buildCase = (reports) => reports.reduce(addReportToCase, null);
const hasUrgentReport = (reports) => reports.some(({ reason }) => isUrgentReason(reason));

test('a case sorts first if it is urgent, and otherwise if it has waited longer', () => {
    fc.assert(
        fc.property(reportsArbitrary, reportsArbitrary, (reportsA, reportsB) => {
            const [caseA, caseB] = [reportsA, reportsB].map(buildCase);
            const expected =
                hasUrgentReport(reportsA) === hasUrgentReport(reportsB)
                    ? caseA.firstReportedAt < caseB.firstReportedAt
                    : hasUrgentReport(reportsA);
            expect(caseA.sortKey < caseB.sortKey).toBe(expected);
        }),
        OPTIONS,
    );
});

test("the order in which reports are added does not change a case's position or content", () => {
    fc.assert(
        fc.property(reportsArbitrary, (reports) => {
            const { sortKey, content, reportCount } = buildCase(reports);
            expect(buildCase(reports.toReversed())).toMatchObject({
                sortKey,
                content,
                reportCount,
            });
        }),
        OPTIONS,
    );
});
