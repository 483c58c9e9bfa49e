/** The log of decisions, newest first. A handle narrows it to one member, as for an appeal. */
import Judge from 'iconsax-react-nativejs/dist/esm/Judge';
import { StyleSheet } from 'react-native';
import { getDecisionsQuery } from '../../../backend/moderation/moderationQueries.js';
import useSearch from '../../hooks/useSearch.js';
import { spacing } from '../../theme.js';
import EmptyState from '../EmptyState.js';
import PagedList from '../PagedList.js';
import SearchField from '../SearchField.js';
import DecisionRow from './DecisionRow.js';

const renderDecision = ({ item }) => <DecisionRow decision={item} />;

export default function DecisionList() {
    const { fieldProps, searchedText, list } = useSearch(getDecisionsQuery);
    const message = searchedText
        ? 'Check that you typed the whole handle.'
        : 'Every decision is listed here, and can be undone.';
    return (
        <>
            <SearchField label="Find by handle" style={styles.search} {...fieldProps} />
            <PagedList
                list={list}
                renderItem={renderDecision}
                emptyState={<EmptyState icon={Judge} title="No decisions" message={message} />}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
