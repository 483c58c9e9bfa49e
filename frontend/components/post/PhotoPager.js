/** A post's photos, paged sideways with dash marks. Only the current page and its neighbors load. */
import { clamp } from 'es-toolkit/math';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CARD_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import useContentWidth from '../../hooks/useContentWidth.js';
import { spacing } from '../../theme.js';
import MediaPill from '../media/MediaPill.js';
import MediaView from '../media/MediaView.js';
import PageDashes from '../media/PageDashes.js';
import Touchable from '../Touchable.js';
import MediaPressable from './MediaPressable.js';

const DASH_PITCH = 24;

export default function PhotoPager({ post: { media, author }, isActive, onPress }) {
    const scrollRef = useRef(null);
    const width = useContentWidth();
    const [pageIndex, setPageIndex] = useState(0);
    const count = media.length;

    const showPage = (index) => scrollRef.current.scrollTo({ x: index * width });
    const describePage = (index) => (count > 1 ? `Photo ${index + 1} of ${count}` : 'Photo');

    function trackPage({ nativeEvent }) {
        setPageIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, count - 1));
    }

    return (
        <>
            <ScrollView
                ref={scrollRef}
                horizontal
                pagingEnabled
                alwaysBounceHorizontal={false}
                tabIndex={count > 1 ? 0 : -1}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={32}
                style={StyleSheet.absoluteFill}
                onScroll={trackPage}
            >
                {media.map((item, index) => (
                    <MediaPressable
                        key={item.id}
                        aria-hidden={index !== pageIndex}
                        style={{ width, height: width / CARD_ASPECT_RATIO }}
                        onPress={onPress}
                    >
                        {Math.abs(index - pageIndex) <= 1 && (
                            <MediaView
                                item={item}
                                label={`${describePage(index)} by ${author.handle}`}
                                isActive={isActive}
                            />
                        )}
                    </MediaPressable>
                ))}
            </ScrollView>
            {count > 1 && (
                <PageDashes
                    count={count}
                    index={pageIndex}
                    style={[styles.dashes, { width: count * DASH_PITCH }]}
                />
            )}
            {pageIndex > 0 && (
                <Touchable
                    label="Previous photo"
                    style={[styles.arrow, styles.previous]}
                    onPress={() => showPage(pageIndex - 1)}
                >
                    <MediaPill icon={ArrowLeft2} iconVariant="Linear" />
                </Touchable>
            )}
            {pageIndex < count - 1 && (
                <Touchable
                    label="Next photo"
                    style={[styles.arrow, styles.next]}
                    onPress={() => showPage(pageIndex + 1)}
                >
                    <MediaPill icon={ArrowRight2} iconVariant="Linear" />
                </Touchable>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    dashes: { position: 'absolute', top: 7, alignSelf: 'center', zIndex: 1 },
    arrow: { position: 'absolute', top: '38%', zIndex: 1 },
    previous: { left: spacing.xs },
    next: { right: spacing.xs },
});
