/** Names a new group and chooses its members. */
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import uuid from 'react-native-uuid';
import * as z from 'zod';
import { createGroup } from '../../backend/chat/groupActions.js';
import {
    addedMemberIdsSchema,
    groupNameSchema,
    MAX_GROUP_MEMBERS,
    MAX_GROUP_NAME_GRAPHEMES,
} from '../../functions/domain/chatSchemas.js';
import Button from '../components/Button.js';
import ContactPickerList from '../components/chat/ContactPickerList.js';
import CloseIcon from '../components/CloseIcon.js';
import FormError from '../components/FormError.js';
import FormField from '../components/FormField.js';
import FormScreen from '../components/FormScreen.js';
import IconButton from '../components/IconButton.js';
import LinkRow from '../components/LinkRow.js';
import MemberRow from '../components/MemberRow.js';
import Sheet from '../components/Sheet.js';
import SubmitButton from '../components/SubmitButton.js';
import useConfirmDiscard from '../hooks/useConfirmDiscard.js';
import useSubmitForm from '../hooks/useSubmitForm.js';
import { colors } from '../theme.js';

const schema = z.object({ name: groupNameSchema, memberIds: addedMemberIdsSchema });

export default function NewGroup({ navigation }) {
    const [conversationId] = useState(() => uuid.v4());
    const [members, setMembers] = useState([]);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const closePicker = () => setIsPickerOpen(false);

    const form = useSubmitForm({
        schema,
        defaultValues: { name: '', memberIds: [] },
        onSubmit: (values) => createGroup(conversationId, values),
    });
    const { errors, isDirty, isSubmitted, isSubmitSuccessful } = form.formState;

    useConfirmDiscard(isDirty && !isSubmitSuccessful);
    useEffect(() => {
        if (isSubmitSuccessful) navigation.replace('Conversation', { conversationId });
    }, [isSubmitSuccessful, navigation, conversationId]);

    function selectMembers(selectedMembers) {
        const memberIds = selectedMembers.map(({ id }) => id);
        setMembers(selectedMembers);
        form.setValue('memberIds', memberIds, { shouldDirty: true, shouldValidate: isSubmitted });
    }

    return (
        <FormScreen title="New group">
            <FormField
                control={form.control}
                name="name"
                label="Group name"
                maxGraphemes={MAX_GROUP_NAME_GRAPHEMES}
            />
            <LinkRow
                icon={UserAdd}
                label="Choose people"
                description={`Up to ${MAX_GROUP_MEMBERS - 1} friends and matches`}
                onPress={() => setIsPickerOpen(true)}
            />
            <FormError message={errors.memberIds?.message} />
            {members.length > 0 && (
                <View>
                    {members.map((member) => (
                        <MemberRow
                            key={member.id}
                            member={member}
                            right={
                                <IconButton
                                    icon={CloseIcon}
                                    label={`Remove ${member.name}`}
                                    color={colors.secondaryText}
                                    onPress={() =>
                                        selectMembers(members.filter(({ id }) => id !== member.id))
                                    }
                                />
                            }
                        />
                    ))}
                </View>
            )}
            <SubmitButton form={form} label="Create group" />
            <Sheet
                isOpen={isPickerOpen}
                title="Choose people"
                size="tall"
                footer={<Button label="Done" size="large" onPress={closePicker} />}
                onClose={closePicker}
            >
                <ContactPickerList
                    selectedMembers={members}
                    maxCount={MAX_GROUP_MEMBERS - 1}
                    onChange={selectMembers}
                />
            </Sheet>
        </FormScreen>
    );
}
