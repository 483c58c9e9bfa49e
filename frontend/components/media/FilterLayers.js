/** A filter's tint and vignette, laid over a photo or video. */
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { filterTints } from '../../theme.js';

function FilterLayers({ filter: { tints, vignette } }) {
    const gradientId = useId();
    return (
        <View aria-hidden style={styles.layers}>
            {tints && <LinearGradient colors={tints} style={StyleSheet.absoluteFill} />}
            {vignette && (
                <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                    <Defs>
                        <RadialGradient id={gradientId} cx="50%" cy="50%" r="72%">
                            <Stop offset={0.4} stopColor={filterTints.vignette} stopOpacity={0} />
                            <Stop
                                offset={0.65}
                                stopColor={filterTints.vignette}
                                stopOpacity={vignette * 0.3}
                            />
                            <Stop
                                offset={1}
                                stopColor={filterTints.vignette}
                                stopOpacity={vignette}
                            />
                        </RadialGradient>
                    </Defs>
                    <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
                </Svg>
            )}
        </View>
    );
}

export default memo(FilterLayers);

const styles = StyleSheet.create({
    layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
