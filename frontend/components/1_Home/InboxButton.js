export default function InboxButton() {
    return null;
}
