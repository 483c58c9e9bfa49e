/** The members who saw a story, for its author. */
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import getStoryViewersQuery from '../../../backend/stories/getStoryViewersQuery.js';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import usePagedList from '../../hooks/usePagedList.js';
import AppText from '../AppText.js';
import EmptyState from '../EmptyState.js';
import MemberRow from '../MemberRow.js';
import PagedSheetList from '../PagedSheetList.js';

export default function StoryViewerList({ storyId }) {
    const list = usePagedList(getStoryViewersQuery(storyId));
    const openMember = useOpenMember();

    function renderViewer({ item: member }) {
        return (
            <MemberRow
                member={member}
                right={<AppText variant="caption">{formatElapsedTime(member.viewedAt)}</AppText>}
                onPress={() => openMember(member)}
            />
        );
    }

    return (
        <PagedSheetList
            list={list}
            renderItem={renderViewer}
            emptyState={
                <EmptyState
                    icon={Eye}
                    title="No views yet"
                    message="People who see your story will be listed here. Only you can see this list."
                />
            }
        />
    );
}
