/** A photo that fills its parent, through a color matrix if it has one. */
import { Image } from 'expo-image';
import { memo, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, FeColorMatrix, Filter, Image as SvgImage } from 'react-native-svg';
import { colors } from '../../theme.js';

function FilteredPhoto({ uri, placeholderUri, matrix, onLoad, onError }) {
    const filterId = useId();
    const [loadedUri, setLoadedUri] = useState(null);
    const [failedUri, setFailedUri] = useState(null);

    function handleLoad() {
        setLoadedUri(uri);
        setFailedUri(null);
        onLoad?.();
    }

    function handleError() {
        setFailedUri(uri);
        onError?.();
    }

    return (
        <View aria-hidden style={[styles.photo, loadedUri === uri && styles.loaded]}>
            {/* With a matrix this is hidden, and only reports that the photo has loaded. */}
            <Image
                source={uri}
                placeholder={placeholderUri}
                placeholderContentFit="cover"
                recyclingKey={uri}
                accessibilityLabel=""
                style={[StyleSheet.absoluteFill, matrix && styles.hidden]}
                onLoad={handleLoad}
                onError={handleError}
            />
            {/* A browser stretches its broken-image icon over an SVG image that fails to load. */}
            {matrix && failedUri !== uri && (
                <Svg key={uri} width="100%" height="100%">
                    <Defs>
                        <Filter id={filterId} colorInterpolationFilters="sRGB">
                            <FeColorMatrix type="matrix" values={matrix} />
                        </Filter>
                    </Defs>
                    <SvgImage
                        href={{ uri }}
                        width="100%"
                        height="100%"
                        preserveAspectRatio="xMidYMid slice"
                        filter={`url(#${filterId})`}
                    />
                </Svg>
            )}
        </View>
    );
}

export default memo(FilteredPhoto);

const styles = StyleSheet.create({
    photo: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    // Transparent pixels show white, whatever the screen behind them.
    loaded: { backgroundColor: colors.background },
    hidden: { opacity: 0 },
});
