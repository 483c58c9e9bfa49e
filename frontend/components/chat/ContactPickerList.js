/** A MemberPickerList of the people who can be added to a group: friends and matches. */
import getContactsQuery from '../../../backend/chat/getContactsQuery.js';
import MemberPickerList from '../pickers/MemberPickerList.js';

export default function ContactPickerList({ excludedIds = [], ...listProps }) {
    const filterPage = (page) => ({
        ...page,
        items: page.items.filter(({ id }) => !excludedIds.includes(id)),
    });
    const select = (data) => ({ ...data, pages: data.pages.map(filterPage) });

    return (
        <MemberPickerList
            getQuery={(text) => ({ ...getContactsQuery(text), select })}
            emptyMessage="No one to add. You can add matches, and friends who follow you back."
            {...listProps}
        />
    );
}
