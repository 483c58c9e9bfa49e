/** The card area above the row of buttons. Without `onSwipe`, Pass and Like are disabled. */
import { useNavigation } from '@react-navigation/native';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Lovely from 'iconsax-react-nativejs/dist/esm/Lovely';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import { StyleSheet, View } from 'react-native';
import useBottomInset from '../../hooks/useBottomInset.js';
import { spacing } from '../../theme.js';
import IconButton from '../IconButton.js';
import OfflineBanner from '../OfflineBanner.js';
import DeckLink from './DeckLink.js';

const SWIPE_BUTTON_SIZES = { size: 66, iconSize: 30 };

export default function DeckFrame({ onSwipe, children }) {
    const navigation = useNavigation();
    const paddingBottom = useBottomInset();

    return (
        <View style={[styles.frame, { paddingBottom }]}>
            <OfflineBanner message="You're offline. Swiping needs a connection." />
            <View style={styles.cardArea}>{children}</View>
            <View style={styles.buttons}>
                <DeckLink
                    icon={Setting4}
                    text="Profile"
                    label="Dating Profile"
                    onPress={() => navigation.navigate('DatingProfile')}
                />
                <IconButton
                    {...SWIPE_BUTTON_SIZES}
                    icon={CloseCircle}
                    label="Pass"
                    variant="neutral"
                    disabled={!onSwipe}
                    onPress={() => onSwipe('pass')}
                />
                <IconButton
                    {...SWIPE_BUTTON_SIZES}
                    icon={Heart}
                    iconVariant="Bold"
                    label="Like"
                    variant="primary"
                    disabled={!onSwipe}
                    onPress={() => onSwipe('like')}
                />
                <DeckLink
                    icon={Lovely}
                    text="Matches"
                    onPress={() => navigation.navigate('Matches')}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden', paddingTop: 6 },
    cardArea: { flex: 1, zIndex: 1, marginHorizontal: spacing.gutter },
    buttons: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        paddingTop: spacing.lg,
        paddingHorizontal: spacing.xs,
    },
});
