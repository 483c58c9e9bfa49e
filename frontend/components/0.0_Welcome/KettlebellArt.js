/** A kettlebell, in ArtCard's coordinates. */
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme.js';

export default function KettlebellArt() {
    return (
        <G fill="none">
            <Path d="M58 108C30 38 134 38 106 108" stroke={colors.dark} strokeWidth={14} />
            <Circle cx={82} cy={138} r={47} fill={colors.dark} />
            <Circle cx={82} cy={140} r={16} stroke={colors.liked} strokeWidth={3} />
        </G>
    );
}
