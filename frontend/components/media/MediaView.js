/** Draws a media item with its recipe, filling its parent. Every screen shows media through it. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitSize, getZoom } from '../../../functions/domain/crop.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import FilterLayers from './FilterLayers.js';
import { getFilter } from './filters.js';
import MediaSource from './MediaSource.js';
import TextOverlay from './TextOverlay.js';

/** Positions a draft's whole source so that `crop` fills the frame. Only the transform varies. */
function getCropStyle(crop, frameSize) {
    const zoom = getZoom(crop);
    const width = frameSize.width / crop.width;
    const height = frameSize.height / crop.height;
    return {
        width: width / zoom,
        height: height / zoom,
        transform: [
            { translateX: (0.5 - crop.x - crop.width / 2) * width },
            { translateY: (0.5 - crop.y - crop.height / 2) * height },
            { scale: zoom },
        ],
    };
}

/**
 * @param fit 'cover' or 'contain'.
 * @param label The accessible name of the picture. A thumbnail is decorative.
 * @param sourceProps See MediaSource.
 */
function MediaView({ item, fit = 'cover', label, renderTextHandle, style, ...sourceProps }) {
    const [bounds, handleLayout] = useLayoutSize();
    const { crop, recipe } = item;
    const filter = getFilter(recipe?.filterId);
    const size = crop
        ? { width: item.width * crop.width, height: item.height * crop.height }
        : item;
    const frameSize = bounds && fitSize(size, bounds, fit);

    return (
        <View
            aria-hidden={sourceProps.isThumbnail}
            style={[styles.bounds, style]}
            onLayout={handleLayout}
        >
            {frameSize && (
                <View style={[styles.frame, frameSize]}>
                    <View
                        {...(label && { accessible: true, role: 'img', 'aria-label': label })}
                        style={crop ? getCropStyle(crop, frameSize) : frameSize}
                    >
                        <MediaSource item={item} matrix={filter.matrix} {...sourceProps} />
                    </View>
                    <FilterLayers filter={filter} />
                    {recipe?.texts.map((overlay, index) => (
                        <TextOverlay
                            key={index}
                            overlay={overlay}
                            frameSize={frameSize}
                            renderHandle={
                                renderTextHandle && ((text) => renderTextHandle(text, index))
                            }
                        />
                    ))}
                </View>
            )}
        </View>
    );
}

export default memo(MediaView);

const styles = StyleSheet.create({
    bounds: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
    },
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
