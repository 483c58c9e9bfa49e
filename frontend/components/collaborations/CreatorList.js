/** The members whom a gym can invite: its followers, or the results of a search. */
import People from 'iconsax-react-nativejs/dist/esm/People';
import getConnectionsQuery from '../../../backend/follows/getConnectionsQuery.js';
import getProfileSearchQuery from '../../../backend/search/getProfileSearchQuery.js';
import describeMember from '../../helper/describeMember.js';
import useSearch from '../../hooks/useSearch.js';
import useSession from '../../hooks/useSession.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';
import MemberRow from '../MemberRow.js';
import PagedSheetList from '../PagedSheetList.js';
import SearchField from '../SearchField.js';
import Tag from '../Tag.js';

const LABELS_BY_STATE = { sent: 'Invited', accepted: 'Collaborating' };

export default function CreatorList({ collaborations, onInvite }) {
    const { userId } = useSession();
    const { fieldProps, searchedText, list } = useSearch((text) =>
        text ? getProfileSearchQuery(text) : getConnectionsQuery(userId, 'followers'),
    );

    function renderCreator({ item: member }) {
        const state = collaborations.find(({ id }) => id === member.id)?.collaborationState;
        const stateLabel = LABELS_BY_STATE[state];
        const inviteButton = (
            <Button
                label="Invite"
                accessibilityLabel={`Invite ${member.handle}`}
                size="small"
                onPress={() => onInvite(member)}
            />
        );
        return (
            <MemberRow
                member={member}
                subtitle={describeMember(member)}
                right={stateLabel ? <Tag label={stateLabel} /> : inviteButton}
            />
        );
    }

    return (
        <>
            <SearchField label="Search people" {...fieldProps} />
            <PagedSheetList
                list={list}
                data={list.items.filter(({ type }) => type !== 'gym')}
                renderItem={renderCreator}
                emptyState={
                    <EmptyState
                        icon={People}
                        message={
                            searchedText
                                ? 'No one found. Check the spelling.'
                                : 'Search by name, handle or specialty.'
                        }
                    />
                }
            />
        </>
    );
}
