/** The members tagged in a post. */
import { StyleSheet, View } from 'react-native';
import getTaggedMembersQuery from '../../../backend/posts/getTaggedMembersQuery.js';
import usePagedList from '../../hooks/usePagedList.js';
import { spacing } from '../../theme.js';
import EmptyState from '../EmptyState.js';
import MemberRow from '../MemberRow.js';
import QueryState from '../QueryState.js';
import RowSkeletons from '../RowSkeletons.js';

export default function TaggedMemberList({ post, onMemberPress }) {
    const list = usePagedList(getTaggedMembersQuery(post));
    if (list.items.length === 0) {
        return (
            <QueryState query={list} skeleton={<RowSkeletons count={post.taggedUserIds.length} />}>
                <EmptyState message="No one is tagged any more." />
            </QueryState>
        );
    }
    return (
        <View style={styles.members}>
            {list.items.map((member) => (
                <MemberRow key={member.id} member={member} onPress={() => onMemberPress(member)} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ members: { gap: spacing.xs } });
