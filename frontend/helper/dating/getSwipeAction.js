/** Decides whether a released drag is a like, a pass or neither. */
export const SWIPE_DISTANCE = 110;

const MIN_FLICK_DISTANCE = 40;
const MIN_FLICK_VELOCITY = 700;

/** Returns 'like', 'pass' or null. A flick back towards the center cancels the swipe. */
export default function getSwipeAction({ translationX, velocityX }) {
    'worklet';
    const distance = Math.abs(translationX);
    const outwardVelocity = velocityX * Math.sign(translationX);
    const isFlick = distance >= MIN_FLICK_DISTANCE && outwardVelocity >= MIN_FLICK_VELOCITY;
    const isFullDrag = distance >= SWIPE_DISTANCE && outwardVelocity > -MIN_FLICK_VELOCITY;
    if (!isFlick && !isFullDrag) return null;
    return translationX > 0 ? 'like' : 'pass';
}
