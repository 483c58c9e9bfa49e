/** The colors inside a bubble. */
import { colors } from '../../theme.js';

const OWN_PALETTE = {
    background: colors.ownBubble,
    text: colors.onOwnBubble,
    mutedText: colors.onOwnBubbleMuted,
    accent: colors.onOwnBubble,
    track: colors.onPhotoTrack,
};

export const OTHER_PALETTE = {
    background: colors.otherBubble,
    text: colors.text,
    mutedText: colors.darkSurface,
    accent: colors.action,
    track: colors.skySoft,
};

const OWN_VANISHING_PALETTE = { ...OWN_PALETTE, background: colors.darkSurface };
const OTHER_VANISHING_PALETTE = { ...OTHER_PALETTE, background: colors.hairline };

export function getBubblePalette({ senderId, vanish }, userId) {
    if (senderId === userId) return vanish ? OWN_VANISHING_PALETTE : OWN_PALETTE;
    return vanish ? OTHER_VANISHING_PALETTE : OTHER_PALETTE;
}
