/** Home's top bar: the wordmark, the streak, and the ways to Create, Activity and the Inbox. */
import { useNavigation } from '@react-navigation/native';
import AddSquare from 'iconsax-react-nativejs/dist/esm/AddSquare';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import ActivityButton from './ActivityButton.js';
import InboxButton from './InboxButton.js';
import StreakPill from './StreakPill.js';

export default function HomeHeader() {
    const navigation = useNavigation();
    return (
        <View style={styles.header}>
            <View style={styles.brand}>
                <AppText variant="wordmark" role="heading" allowFontScaling={false}>
                    liftfolk
                </AppText>
                <StreakPill />
            </View>
            <IconButton
                icon={AddSquare}
                iconVariant="Bold"
                iconSize={28}
                color={colors.action}
                label="Create"
                onPress={() => navigation.navigate('Create')}
            />
            <ActivityButton />
            <InboxButton />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.header,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.sm,
    },
    brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
