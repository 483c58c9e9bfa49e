/** One card of the Welcome picture: a lit backdrop of `color` behind the SVG shapes in `children`. */
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, radii, shadows } from '../../theme.js';

export default function ArtCard({ id, color, style, children }) {
    return (
        <View style={[styles.card, style]}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 200 250"
                preserveAspectRatio="xMidYMid slice"
            >
                <Defs>
                    <RadialGradient id={id} cx="55%" cy="35%" fx="55%" fy="35%" r="85%">
                        <Stop offset={0.1} stopColor={colors.dark} stopOpacity={0} />
                        <Stop offset={1} stopColor={colors.dark} stopOpacity={0.55} />
                    </RadialGradient>
                </Defs>
                <Rect width={200} height={250} fill={color} />
                <Rect width={200} height={250} fill={`url(#${id})`} />
                <Rect y={178} width={200} height={72} fill={colors.dark} opacity={0.22} />
                <Ellipse cx={100} cy={184} rx={78} ry={7} fill={colors.dark} opacity={0.3} />
                {children}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        position: 'absolute',
        aspectRatio: 4 / 5,
        overflow: 'hidden',
        borderWidth: 4,
        borderColor: colors.background,
        borderRadius: radii.post,
        boxShadow: shadows.floating,
    },
});
