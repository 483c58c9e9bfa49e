/** A weight plate, in ArtCard's coordinates. */
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme.js';

export default function PlateArt() {
    return (
        <G fill="none" strokeLinecap="round">
            <Circle cx={118} cy={127} r={58} fill={colors.dark} />
            <Path
                d="M78 127a40 40 0 0 1 40-40M158 127a40 40 0 0 1-40 40"
                stroke={colors.successTint}
                strokeWidth={4}
            />
            <Circle cx={118} cy={127} r={20} fill={colors.darkSurface} />
            <Circle cx={118} cy={127} r={9} fill={colors.tint} />
        </G>
    );
}
