/** A lifter holding a barbell overhead, in ArtCard's coordinates. */
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme.js';

export default function LifterArt() {
    return (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d="M14 72h172" stroke={colors.tint} strokeWidth={6} />
            <Path d="M42 44v56M158 44v56" stroke={colors.dark} strokeWidth={11} />
            <Path d="M29 53v38M171 53v38" stroke={colors.liked} strokeWidth={10} />
            <Path
                d="M66 72v20a34 34 0 0 0 68 0V72M100 126v22M75 178l25-30 25 30"
                stroke={colors.onDark}
                strokeWidth={15}
            />
            <Circle cx={100} cy={98} r={14} fill={colors.onDark} />
        </G>
    );
}
