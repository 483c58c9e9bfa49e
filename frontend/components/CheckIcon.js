/** A bare check mark, usable wherever an Iconsax icon is. */
import StrokeIcon from './StrokeIcon.js';

export default function CheckIcon({ size, color }) {
    return (
        <StrokeIcon path="M5.5 12.5l4.3 4.3 8.7-9.1" strokeWidth={2.4} size={size} color={color} />
    );
}
