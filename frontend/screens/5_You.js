/** The member's own profile. */
import AddSquare from 'iconsax-react-nativejs/dist/esm/AddSquare';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import IconButton from '../components/IconButton.js';
import OfflineBanner from '../components/OfflineBanner.js';
import ModeratorButton from '../components/profile/ModeratorButton.js';
import OwnActions from '../components/profile/OwnActions.js';
import ProfileBody from '../components/profile/ProfileBody.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useProfilePosts from '../hooks/useProfilePosts.js';
import useSession from '../hooks/useSession.js';
import useTabReselect from '../hooks/useTabReselect.js';
import { colors } from '../theme.js';

export default function You({ navigation }) {
    const { userId, profile } = useSession();
    const posts = useProfilePosts(userId);
    useTabReselect(posts.list.refresh);

    const headerButtons = (
        <>
            <IconButton
                icon={AddSquare}
                label="Create"
                onPress={() => navigation.navigate('Create')}
            />
            <IconButton
                icon={Setting2}
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
            />
        </>
    );
    return (
        <Screen>
            <ScreenHeader hasBack={false} right={headerButtons}>
                <View style={styles.title}>
                    <AppText
                        variant="heading"
                        role="heading"
                        numberOfLines={1}
                        style={styles.handle}
                    >
                        {profile.handle}
                    </AppText>
                    {profile.isPrivate && (
                        <View accessible role="img" aria-label="Private account">
                            <Lock1 size={16} color={colors.secondaryText} />
                        </View>
                    )}
                </View>
            </ScreenHeader>
            <OfflineBanner />
            <ProfileBody profile={profile} posts={posts}>
                <OwnActions />
                <ModeratorButton />
            </ProfileBody>
        </Screen>
    );
}

const styles = StyleSheet.create({
    title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    handle: { flexShrink: 1 },
});
