/** ShareSheet's contents: recent chats, then the friends and matches who have none. */
import { uniqBy } from 'es-toolkit';
import Messages1 from 'iconsax-react-nativejs/dist/esm/Messages1';
import getContactsQuery from '../../../backend/chat/getContactsQuery.js';
import { getDirectDestination } from '../../../backend/chat/messageActions.js';
import { toSearchWords } from '../../../functions/domain/searchTerms.js';
import { getConversationTitle } from '../../helper/chat/conversationText.js';
import useInbox from '../../hooks/chat/useInbox.js';
import useSearch from '../../hooks/useSearch.js';
import useSession from '../../hooks/useSession.js';
import EmptyState from '../EmptyState.js';
import PagedSheetList from '../PagedSheetList.js';
import SearchField from '../SearchField.js';
import ShareDestinationRow from './ShareDestinationRow.js';

function matchesSearch(conversation, text) {
    const handle = conversation.kind === 'group' ? '' : conversation.members[0].handle;
    const words = toSearchWords(`${getConversationTitle(conversation)} ${handle}`);
    return toSearchWords(text).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

function toDestination(contact, userId) {
    if (contact.conversationId)
        return { id: contact.conversationId, kind: 'match', members: [contact] };
    return { ...getDirectDestination(userId, contact.id), kind: 'direct', members: [contact] };
}

export default function ShareDestinationList({ selectedIds, onToggle }) {
    const { userId } = useSession();
    const inbox = useInbox('all');
    const { fieldProps, searchedText, list: contacts } = useSearch(getContactsQuery);

    const destinations = [
        ...inbox.items.filter(
            (conversation) => !conversation.isTextOnly && matchesSearch(conversation, searchedText),
        ),
        ...contacts.items.map((contact) => toDestination(contact, userId)),
    ];
    const emptyMessage = searchedText
        ? 'No chat or friend found. Check the spelling.'
        : 'Your chats, and friends who follow you back, will show here.';

    return (
        <>
            <SearchField label="Search chats and friends" {...fieldProps} />
            <PagedSheetList
                list={contacts}
                data={uniqBy(destinations, ({ id }) => id)}
                renderItem={({ item }) => (
                    <ShareDestinationRow
                        destination={item}
                        isSelected={selectedIds.includes(item.id)}
                        onPress={() => onToggle(item)}
                    />
                )}
                emptyState={<EmptyState icon={Messages1} message={emptyMessage} />}
            />
        </>
    );
}
