export default function SuggestedAccounts() {
    return null;
}
