/** Search for people, gyms and trainers. Before anything is typed it suggests accounts. */
import UserSearch from 'iconsax-react-nativejs/dist/esm/UserSearch';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import getGymSearchQuery from '../../backend/search/getGymSearchQuery.js';
import getProfileSearchQuery from '../../backend/search/getProfileSearchQuery.js';
import suggestedAccountsQuery from '../../backend/search/suggestedAccountsQuery.js';
import ChipRow from '../components/ChipRow.js';
import EmptyState from '../components/EmptyState.js';
import SuggestedAccountRow from '../components/follows/SuggestedAccountRow.js';
import MemberRow from '../components/MemberRow.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import { SEARCH_PLACEHOLDER } from '../components/SearchButton.js';
import SearchField from '../components/SearchField.js';
import SectionTitle from '../components/SectionTitle.js';
import describeMember from '../helper/describeMember.js';
import useOpenMember from '../hooks/useOpenMember.js';
import useSearch from '../hooks/useSearch.js';
import { sizes, spacing } from '../theme.js';

const FILTERS = [
    { value: 'all', label: 'All' },
    { value: 'member', label: 'Members' },
    { value: 'gym', label: 'Gyms' },
    { value: 'trainer', label: 'Trainers' },
];

function getQuery(text, filter) {
    if (!text) return suggestedAccountsQuery;
    if (filter === 'gym') return getGymSearchQuery(text);
    return getProfileSearchQuery(text, filter === 'all' ? null : filter);
}

export default function Search() {
    const openMember = useOpenMember();
    const [filter, setFilter] = useState('all');
    const { fieldProps, searchedText, list } = useSearch((text) => getQuery(text, filter));

    function renderAccount({ item: member }) {
        const isSuggestion = 'isFromHomeGym' in member;
        if (isSuggestion) return <SuggestedAccountRow member={member} />;
        return (
            <MemberRow
                member={member}
                subtitle={member.address ?? describeMember(member)}
                role="link"
                onPress={() => openMember(member)}
            />
        );
    }

    return (
        <Screen>
            <ScreenHeader>
                <SearchField autoFocus placeholder={SEARCH_PLACEHOLDER} {...fieldProps} />
            </ScreenHeader>
            {searchedText ? (
                <ChipRow
                    label="Account type"
                    options={FILTERS}
                    value={filter}
                    onChange={setFilter}
                />
            ) : (
                list.items.length > 0 && (
                    <SectionTitle style={styles.title}>Suggested for you</SectionTitle>
                )
            )}
            <PagedList
                list={list}
                renderItem={renderAccount}
                keyboardDismissMode="on-drag"
                emptyState={
                    <EmptyState
                        icon={UserSearch}
                        title={searchedText ? 'No results' : 'Find your people'}
                        message={
                            searchedText
                                ? 'Check the spelling, or try the start of a name or handle.'
                                : 'Search by name or handle.'
                        }
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    title: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
});
