/** The live conversations in one folder of the Inbox. */
import { getInboxQuery } from '../../../backend/chat/conversationQueries.js';
import useLiveList from '../useLiveList.js';
import useSession from '../useSession.js';

export default function useInbox(folder) {
    return useLiveList(getInboxQuery(useSession().userId, folder));
}
