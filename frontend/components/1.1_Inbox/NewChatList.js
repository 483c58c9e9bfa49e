/** NewChatSheet's contents. Before a search it lists the accounts that the member follows. */
import { useNavigation } from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { StyleSheet } from 'react-native';
import getConnectionsQuery from '../../../backend/follows/getConnectionsQuery.js';
import getProfileSearchQuery from '../../../backend/search/getProfileSearchQuery.js';
import useOpenDirectChat from '../../hooks/chat/useOpenDirectChat.js';
import useSearch from '../../hooks/useSearch.js';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import EmptyState from '../EmptyState.js';
import LinkRow from '../LinkRow.js';
import MemberRow from '../MemberRow.js';
import PagedSheetList from '../PagedSheetList.js';
import SearchField from '../SearchField.js';

export default function NewChatList() {
    const navigation = useNavigation();
    const { userId } = useSession();
    const { openChat, isOpening } = useOpenDirectChat();
    const { fieldProps, searchedText, list } = useSearch((text) =>
        text ? getProfileSearchQuery(text) : getConnectionsQuery(userId, 'following'),
    );

    const newGroupRow = (
        <LinkRow
            icon={Profile2User}
            label="New group"
            style={styles.newGroup}
            onPress={() => navigation.navigate('NewGroup')}
        />
    );
    const emptyMessage = searchedText
        ? 'No one found. Check the spelling.'
        : 'Search for someone to message.';

    return (
        <>
            <SearchField label="Search people" {...fieldProps} />
            <PagedSheetList
                list={list}
                data={list.items.filter(({ id }) => id !== userId)}
                ListHeaderComponent={searchedText ? null : newGroupRow}
                renderItem={({ item: member }) => (
                    <MemberRow
                        member={member}
                        disabled={isOpening}
                        onPress={() => openChat(member.id)}
                    />
                )}
                emptyState={<EmptyState icon={People} message={emptyMessage} />}
            />
        </>
    );
}

const styles = StyleSheet.create({
    newGroup: { marginBottom: spacing.sm },
});
