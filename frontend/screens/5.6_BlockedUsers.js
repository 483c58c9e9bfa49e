/** The members whom this account has blocked, each with Unblock. */
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import blockedMembersQuery from '../../backend/blocks/blockedMembersQuery.js';
import unblockMember from '../../backend/blocks/unblockMember.js';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import MemberRow from '../components/MemberRow.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import runConfirmedAction from '../helper/runConfirmedAction.js';
import usePagedList from '../hooks/usePagedList.js';

function confirmUnblock(rowId, name) {
    return runConfirmedAction({
        title: `Unblock ${name}?`,
        message: "Follows, tags and matches that the block removed won't come back.",
        confirmLabel: 'Unblock',
        isDestructive: false,
        action: () => unblockMember(rowId),
        successMessage: `Unblocked ${name}.`,
    });
}

function renderBlockedMember({ item: row }) {
    const name = row.handle ?? row.name;
    return (
        <MemberRow
            member={row}
            right={
                <Button
                    label="Unblock"
                    accessibilityLabel={`Unblock ${name}`}
                    variant="tinted"
                    size="small"
                    onPress={() => confirmUnblock(row.id, name)}
                />
            }
        />
    );
}

export default function BlockedUsers() {
    const list = usePagedList(blockedMembersQuery);
    return (
        <Screen>
            <ScreenHeader title="Blocked users" />
            <OfflineBanner />
            <PagedList
                list={list}
                renderItem={renderBlockedMember}
                emptyState={
                    <EmptyState
                        icon={Slash}
                        title="No one is blocked"
                        message="To block someone, open the options on their profile."
                    />
                }
            />
        </Screen>
    );
}
