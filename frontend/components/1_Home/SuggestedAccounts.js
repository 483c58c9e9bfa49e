/** Search and accounts to follow, on an empty Home. */
import { StyleSheet, View } from 'react-native';
import suggestedAccountsQuery from '../../../backend/search/suggestedAccountsQuery.js';
import usePagedList from '../../hooks/usePagedList.js';
import { spacing } from '../../theme.js';
import SuggestedAccountRow from '../follows/SuggestedAccountRow.js';
import QueryState from '../QueryState.js';
import SearchButton from '../SearchButton.js';
import SectionTitle from '../SectionTitle.js';

export default function SuggestedAccounts({ onFollow }) {
    const list = usePagedList(suggestedAccountsQuery);
    return (
        <View style={styles.section}>
            <SearchButton style={styles.search} />
            {list.items.length > 0 ? (
                <SectionTitle>Suggested for you</SectionTitle>
            ) : (
                <QueryState query={list} />
            )}
            {list.items.map((member) => (
                <SuggestedAccountRow key={member.id} member={member} onFollow={onFollow} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // The bottom padding lets the last row scroll clear of ShowFeedButton.
    section: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
    search: { marginBottom: spacing.md },
});
