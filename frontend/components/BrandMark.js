/** The Liftfolk mark, a lifter with a barbell overhead, on its blue tile. Source: assets/mark.svg. */
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../theme.js';

export default function BrandMark({ size = 72 }) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
            <Rect width={100} height={100} rx={30} fill={colors.action} />
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path d="M13 30h74" stroke={colors.onDarkAccent} strokeWidth={4} />
                <Path d="M20.5 22v16M79.5 22v16" stroke={colors.onDarkAccent} strokeWidth={7} />
                <Path
                    d="M33 30v9a17 17 0 0 0 34 0v-9M50 56v9M38 80l12-15 12 15"
                    stroke={colors.onAction}
                    strokeWidth={8}
                />
            </G>
            <Circle cx={50} cy={42} r={7} fill={colors.onAction} />
        </Svg>
    );
}
