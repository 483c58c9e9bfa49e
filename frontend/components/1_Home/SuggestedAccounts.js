/** Accounts to follow on an empty Home. They stay until the member asks for their feed. */
import { StyleSheet, View } from 'react-native';
import suggestedAccountsQuery from '../../../backend/search/suggestedAccountsQuery.js';
import usePagedList from '../../hooks/usePagedList.js';
import { sizes, spacing } from '../../theme.js';
import Button from '../Button.js';
import SuggestedAccountRow from '../follows/SuggestedAccountRow.js';
import QueryState from '../QueryState.js';
import SearchButton from '../SearchButton.js';
import SectionTitle from '../SectionTitle.js';

/** @param timelineRefresh The result of useTimelineRefresh. */
export default function SuggestedAccounts({ timelineRefresh: { isPaused, pause, resume } }) {
    const list = usePagedList(suggestedAccountsQuery);
    const feedButton = <Button label="Show my feed" size="small" onPress={resume} />;

    return (
        <View style={styles.section}>
            <SearchButton />
            {list.items.length === 0 && !isPaused ? (
                <QueryState query={list} />
            ) : (
                <SectionTitle right={isPaused && feedButton} style={styles.title}>
                    Suggested for you
                </SectionTitle>
            )}
            {list.items.map((member) => (
                <SuggestedAccountRow key={member.id} member={member} onFollow={pause} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { paddingHorizontal: spacing.gutter },
    title: { minHeight: sizes.header },
});
