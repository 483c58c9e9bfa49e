/** MemberPicker's contents. Before a search it lists the accounts that the member follows. */
import People from 'iconsax-react-nativejs/dist/esm/People';
import getConnectionsQuery from '../../../backend/follows/getConnectionsQuery.js';
import getProfileSearchQuery from '../../../backend/search/getProfileSearchQuery.js';
import showToast from '../../helper/showToast.js';
import useSearch from '../../hooks/useSearch.js';
import useSession from '../../hooks/useSession.js';
import EmptyState from '../EmptyState.js';
import PagedSheetList from '../PagedSheetList.js';
import SearchField from '../SearchField.js';
import PickerRow from './PickerRow.js';
import SelectedMembers from './SelectedMembers.js';

/** `getQuery(searchedText)` and `emptyMessage` replace the default list of members. */
export default function MemberPickerList({
    selectedMembers,
    maxCount = Infinity,
    getQuery,
    emptyMessage,
    onChange,
}) {
    const { userId } = useSession();
    const getDefaultQuery = (text) =>
        text ? getProfileSearchQuery(text) : getConnectionsQuery(userId, 'following');
    const { fieldProps, searchedText, list } = useSearch(getQuery ?? getDefaultQuery);
    const defaultEmptyMessage = searchedText
        ? 'No one found. Check the spelling.'
        : 'Search by name or handle.';
    const isSelected = (member) => selectedMembers.some(({ id }) => id === member.id);

    function toggleMember(member) {
        if (isSelected(member)) onChange(selectedMembers.filter(({ id }) => id !== member.id));
        else if (selectedMembers.length < maxCount) onChange([...selectedMembers, member]);
        else showToast(`You can choose up to ${maxCount} people.`);
    }

    return (
        <>
            <SearchField label="Search people" {...fieldProps} />
            <SelectedMembers members={selectedMembers} onRemove={toggleMember} />
            <PagedSheetList
                list={list}
                data={list.items.filter(({ id, type }) => id !== userId && type !== 'gym')}
                renderItem={({ item: member }) => (
                    <PickerRow
                        role="checkbox"
                        member={member}
                        isSelected={isSelected(member)}
                        onPress={() => toggleMember(member)}
                    />
                )}
                emptyState={
                    <EmptyState icon={People} message={emptyMessage ?? defaultEmptyMessage} />
                }
            />
        </>
    );
}
