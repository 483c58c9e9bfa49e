export default function ActivityButton() {
    return null;
}
