/** A challenge's days met ÷ length. */
import useRingSize from '../../hooks/useRingSize.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import ProgressRing from './ProgressRing.js';

const RING_COLORS = {
    active: { color: colors.sky, trackColor: colors.tint },
    completed: { color: colors.success, trackColor: colors.successTint },
    failed: { color: colors.idleIcon, trackColor: colors.surface },
};
const MAX_FONT_SCALE = 1.3;

export default function ChallengeRing({ challenge: { daysMet, lengthDays, state } }) {
    return (
        <ProgressRing
            accessible
            role="progressbar"
            aria-label={`Challenge, ${daysMet} of ${lengthDays} days`}
            aria-valuemin={0}
            aria-valuemax={lengthDays}
            aria-valuenow={daysMet}
            size={useRingSize()}
            progress={daysMet / lengthDays}
            {...RING_COLORS[state]}
        >
            <AppText variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {daysMet}
            </AppText>
            <AppText
                variant="bodyMedium"
                color={colors.secondaryText}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
                of {lengthDays} days
            </AppText>
        </ProgressRing>
    );
}
