/** A bare cross, usable wherever an Iconsax icon is. */
import StrokeIcon from './StrokeIcon.js';

export default function CloseIcon({ size, color }) {
    return (
        <StrokeIcon path="M6.5 6.5l11 11m0-11l-11 11" strokeWidth={1.8} size={size} color={color} />
    );
}
