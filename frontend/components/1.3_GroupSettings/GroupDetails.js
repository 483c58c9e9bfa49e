/** The contents of Group Settings. Every member can rename the group and add to it. */
import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { setConversationMuted } from '../../../backend/chat/conversationActions.js';
import { leaveGroup } from '../../../backend/chat/groupActions.js';
import { MAX_GROUP_MEMBERS } from '../../../functions/domain/chatSchemas.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import SettingSwitch from '../5.3_Settings/SettingSwitch.js';
import AppText from '../AppText.js';
import ConversationAvatar from '../chat/ConversationAvatar.js';
import FormScreen from '../FormScreen.js';
import LinkRow from '../LinkRow.js';
import MemberRow from '../MemberRow.js';
import SectionTitle from '../SectionTitle.js';
import Sheet from '../Sheet.js';
import AddMembersSheet from './AddMembersSheet.js';
import RenameGroupForm from './RenameGroupForm.js';

export default function GroupDetails({ group }) {
    const navigation = useNavigation();
    const openMember = useOpenMember();
    const { profile } = useSession();
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const memberCount = group.members.length + 1;
    const isFull = memberCount >= MAX_GROUP_MEMBERS;

    async function confirmLeave() {
        const hasLeft = await runConfirmedAction({
            title: 'Leave this group?',
            message: "You won't be able to read its messages any more.",
            confirmLabel: 'Leave',
            action: () => leaveGroup(group.id),
        });
        if (hasLeft)
            navigation.reset({
                index: 1,
                routes: [navigation.getState().routes[0], { name: 'Inbox' }],
            });
    }

    return (
        <FormScreen title="Group Settings">
            <View style={styles.identity}>
                <ConversationAvatar conversation={group} size={92} />
                <AppText variant="title" role="heading" style={styles.name}>
                    {group.name}
                </AppText>
            </View>
            <View style={styles.rows}>
                <LinkRow icon={Edit2} label="Change name" onPress={() => setOpenSheet('rename')} />
                <LinkRow
                    icon={UserAdd}
                    label="Add people"
                    description={isFull ? 'This group is full.' : undefined}
                    disabled={isFull}
                    onPress={() => setOpenSheet('add')}
                />
                <SettingSwitch
                    icon={VolumeSlash}
                    label="Mute"
                    value={group.isMuted}
                    onSave={(isMuted) => setConversationMuted(group, isMuted)}
                />
                <LinkRow icon={Logout} label="Leave group" isDestructive onPress={confirmLeave} />
            </View>
            <View>
                <SectionTitle
                    right={
                        <AppText variant="secondary">{`${memberCount} of ${MAX_GROUP_MEMBERS}`}</AppText>
                    }
                >
                    Members
                </SectionTitle>
                {profile && <MemberRow member={profile} subtitle="You" />}
                {group.members.map((member) => (
                    <MemberRow key={member.id} member={member} onPress={() => openMember(member)} />
                ))}
            </View>
            <Sheet isOpen={openSheet === 'rename'} title="Change name" onClose={closeSheet}>
                <RenameGroupForm group={group} onSaved={closeSheet} />
            </Sheet>
            {openSheet === 'add' && (
                <AddMembersSheet
                    group={group}
                    maxCount={MAX_GROUP_MEMBERS - memberCount}
                    onClose={closeSheet}
                />
            )}
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center', gap: spacing.md },
    name: { textAlign: 'center' },
    rows: { gap: spacing.sm },
});
