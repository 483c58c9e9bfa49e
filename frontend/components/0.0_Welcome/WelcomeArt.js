/** The Welcome picture: three fanned cards, scaled to the space that the screen leaves. */
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { StyleSheet, View } from 'react-native';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { colors, overlayColors } from '../../theme.js';
import ArtCard from './ArtCard.js';
import ArtPill from './ArtPill.js';
import KettlebellArt from './KettlebellArt.js';
import LifterArt from './LifterArt.js';
import PlateArt from './PlateArt.js';

const CANVAS = { width: 390, height: 390 };

export default function WelcomeArt() {
    const [size, handleLayout] = useLayoutSize();
    const scale = size && Math.min(size.width / CANVAS.width, size.height / CANVAS.height);
    return (
        <View aria-hidden style={styles.frame} onLayout={handleLayout}>
            {size && (
                <View style={[styles.canvas, { transform: [{ scale }] }]}>
                    <View style={styles.disc} />
                    <ArtCard id="kettlebell" color={colors.liked} style={styles.leftCard}>
                        <KettlebellArt />
                    </ArtCard>
                    <ArtCard id="plate" color={overlayColors.green.color} style={styles.rightCard}>
                        <PlateArt />
                    </ArtCard>
                    <ArtCard id="lifter" color={colors.sky} style={styles.centerCard}>
                        <LifterArt />
                    </ArtCard>
                    <ArtPill
                        icon={Flash}
                        color={colors.streak}
                        label="Daily streak"
                        style={styles.streakPill}
                    />
                    <ArtPill
                        icon={Location}
                        color={colors.success}
                        label="Training now"
                        style={styles.gymPill}
                    />
                    <ArtPill
                        icon={Heart}
                        color={colors.liked}
                        label="Legs at six?"
                        style={styles.chatPill}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flex: 1,
        minHeight: 200,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
    },
    canvas: { ...CANVAS, position: 'absolute' },
    disc: { flex: 1, margin: 15, borderRadius: CANVAS.width / 2, backgroundColor: colors.tint },
    leftCard: { top: 104, left: 20, width: 140, transform: [{ rotate: '-11deg' }] },
    rightCard: { top: 116, right: 20, width: 140, transform: [{ rotate: '11deg' }] },
    centerCard: { top: 76, left: 107, width: 176 },
    streakPill: { top: 50, right: 30, transform: [{ rotate: '5deg' }] },
    gymPill: { top: 270, left: 22, transform: [{ rotate: '-5deg' }] },
    chatPill: { top: 312, right: 52, transform: [{ rotate: '3deg' }] },
});
