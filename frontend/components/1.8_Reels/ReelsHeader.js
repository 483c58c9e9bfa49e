/** The bar above the reels pager: Back, and the buttons that stand for a swipe. */
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowUp2 from 'iconsax-react-nativejs/dist/esm/ArrowUp2';
import { StyleSheet, View } from 'react-native';
import useGoBack from '../../hooks/useGoBack.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';

export default function ReelsHeader({ index, count, onSelectIndex }) {
    const goBack = useGoBack();
    return (
        <View style={styles.header}>
            <IconButton icon={ArrowLeft2} color={colors.onDark} label="Back" onPress={goBack} />
            <AppText variant="heading" role="heading" color={colors.onDark} style={styles.title}>
                Reels
            </AppText>
            <IconButton
                icon={ArrowUp2}
                iconSize={20}
                color={colors.onDark}
                label="Previous reel"
                disabled={index <= 0}
                onPress={() => onSelectIndex(index - 1)}
            />
            <IconButton
                icon={ArrowDown2}
                iconSize={20}
                color={colors.onDark}
                label="Next reel"
                disabled={index >= count - 1}
                onPress={() => onSelectIndex(index + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.xs,
        paddingRight: spacing.md,
    },
    title: { flex: 1 },
});
