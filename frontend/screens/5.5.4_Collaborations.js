/** A gym's or a creator's collaborations: requests to answer, those sent, and those in effect. */
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import CollaborationRow from '../components/collaborations/CollaborationRow.js';
import ProposeButton from '../components/collaborations/ProposeButton.js';
import EmptyState from '../components/EmptyState.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useOwnCollaborations from '../hooks/useOwnCollaborations.js';
import useSession from '../hooks/useSession.js';
import { spacing } from '../theme.js';

export default function Collaborations() {
    const isGym = useSession().user.type === 'gym';
    const list = useOwnCollaborations();

    function renderRow({ item, index }) {
        const previousState = list.items[index - 1]?.collaborationState;
        return (
            <CollaborationRow
                member={item}
                isFirstInGroup={item.collaborationState !== previousState}
            />
        );
    }

    return (
        <Screen>
            <ScreenHeader title="Collaborations" />
            <OfflineBanner />
            <PagedList
                list={list}
                renderItem={renderRow}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <AppText variant="secondary">
                            Once you both agree, either of you can add the other to a new post. It
                            names you both and shows on both pages.
                        </AppText>
                        <ProposeButton isGym={isGym} collaborations={list.items} />
                    </View>
                }
                emptyState={
                    <EmptyState
                        icon={Profile2User}
                        title="No collaborations yet"
                        message={
                            isGym
                                ? 'Invite a creator who trains with you.'
                                : 'Ask a gym to make posts with you.'
                        }
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingBottom: spacing.sm } });
