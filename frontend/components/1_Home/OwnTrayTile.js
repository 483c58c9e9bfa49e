/** The tray's first tile. It plays the member's story; its plus, or an empty tile, adds one. */
import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { StyleSheet, View } from 'react-native';
import useAuthorStories from '../../hooks/useAuthorStories.js';
import useSession from '../../hooks/useSession.js';
import { colors, radii, spacing } from '../../theme.js';
import Touchable from '../Touchable.js';
import TrayTile from './TrayTile.js';

const ADD_LABEL = 'Add to your story';
const PLUS_SIZE = 26;

export default function OwnTrayTile() {
    const navigation = useNavigation();
    const { userId, profile } = useSession();
    const { group } = useAuthorStories(userId);
    const addStory = () => navigation.navigate('Create', { type: 'story' });
    const openStory = () => navigation.navigate('Story', { userId });

    const plus = (
        <View style={styles.plus}>
            <Add size={18} color={colors.onAction} />
        </View>
    );
    return (
        <View style={styles.container}>
            <TrayTile
                member={profile}
                group={group}
                title="Your story"
                label={group ? 'Your story' : ADD_LABEL}
                onPress={group ? openStory : addStory}
            />
            {group ? (
                <Touchable label={ADD_LABEL} style={styles.plusArea} onPress={addStory}>
                    {plus}
                </Touchable>
            ) : (
                <View style={[styles.plusArea, styles.decorative]}>{plus}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { paddingRight: spacing.xs },
    plusArea: {
        position: 'absolute',
        top: 40,
        right: -spacing.sm,
        justifyContent: 'flex-start',
        width: 44,
        paddingLeft: spacing.xs,
    },
    decorative: { pointerEvents: 'none' },
    plus: {
        width: PLUS_SIZE,
        height: PLUS_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.background,
        borderRadius: PLUS_SIZE * radii.avatarRatio,
        backgroundColor: colors.action,
    },
});
