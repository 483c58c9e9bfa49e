/** Finds a page's serious and critical axe violations, and its controls under 44 points. */
import AxeBuilder from '@axe-core/playwright';
import { sizes } from '../../frontend/theme.js';
import { CONTROL_ROLES } from './steps.js';

const FAILING_IMPACTS = ['serious', 'critical'];
// A reaction pill has a hit slop, which only phones apply. The member sizes a text on a photo.
const SMALL_CONTROL_NAME = /^(Reactions|Select text): /;

async function listViolations(page) {
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        // The default mode opens a second page for cross-origin frames, and the app has none.
        .setLegacyMode()
        .analyze();
    return violations
        .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
        .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html}`);
}

async function listSmallTargets(page) {
    const selector = CONTROL_ROLES.map((role) => `[role=${role}]:visible`).join(', ');
    const controls = await page.locator(selector).evaluateAll((elements) =>
        elements.map((element) => ({
            name: element.ariaLabel ?? element.textContent,
            size: Math.min(element.offsetWidth, element.offsetHeight),
        })),
    );
    return controls
        .filter(({ name, size }) => size < sizes.touchTarget && !SMALL_CONTROL_NAME.test(name))
        .map(({ name, size }) => `The target of "${name}" is ${size} points`);
}

export default async function listAccessibilityProblems(page) {
    return [...(await listViolations(page)), ...(await listSmallTargets(page))];
}
