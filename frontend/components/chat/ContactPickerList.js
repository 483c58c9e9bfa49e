/** A MemberPickerList of the people who can be added to a group: friends and matches. */
import getContactsQuery from '../../../backend/chat/getContactsQuery.js';
import MemberPickerList from '../pickers/MemberPickerList.js';

export default function ContactPickerList(listProps) {
    return (
        <MemberPickerList
            getQuery={getContactsQuery}
            emptyMessage="No one to add. You can add matches, and friends who follow you back."
            {...listProps}
        />
    );
}
