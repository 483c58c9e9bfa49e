/** Draws one stroked `path` on Iconsax's 24-point grid, for the glyphs that the set lacks. */
import Svg, { Path } from 'react-native-svg';
import { colors, sizes } from '../theme.js';

export default function StrokeIcon({ path, strokeWidth, size = sizes.icon, color = colors.text }) {
    return (
        <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
            <Path
                d={path}
                stroke={color}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
