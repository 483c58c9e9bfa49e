/** The Liftfolk mark, a lifter with a barbell overhead, on its blue tile. Source: assets/mark.svg. */
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../theme.js';

export default function BrandMark({ size = 72 }) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
            <Rect width={100} height={100} rx={30} fill={colors.action} />
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path d="M15 30h70" stroke={colors.onDarkAccent} strokeWidth={4} />
                <Path d="M22.5 22v16M77.5 22v16" stroke={colors.onDarkAccent} strokeWidth={7} />
                <Path
                    d="M35 30v9a15 15 0 0 0 30 0v-9M50 54v9M38 79l12-16 12 16"
                    stroke={colors.onAction}
                    strokeWidth={8}
                />
            </G>
            <Circle cx={50} cy={41} r={6.2} fill={colors.onAction} />
        </Svg>
    );
}
