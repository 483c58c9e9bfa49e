/** The form that renames a group. */
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { renameGroup } from '../../../backend/chat/groupActions.js';
import {
    groupNameSchema,
    MAX_GROUP_NAME_GRAPHEMES,
} from '../../../functions/domain/chatSchemas.js';
import useSubmitForm from '../../hooks/useSubmitForm.js';
import { spacing } from '../../theme.js';
import FormField from '../FormField.js';
import SubmitButton from '../SubmitButton.js';

const schema = z.object({ name: groupNameSchema });

export default function RenameGroupForm({ group, onSaved }) {
    const form = useSubmitForm({
        schema,
        defaultValues: { name: group.name },
        onSubmit: ({ name }) => renameGroup(group.id, name).then(onSaved),
    });

    return (
        <View style={styles.form}>
            <FormField
                control={form.control}
                name="name"
                label="Group name"
                maxGraphemes={MAX_GROUP_NAME_GRAPHEMES}
                enterKeyHint="done"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} label="Save" />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: spacing.lg },
});
