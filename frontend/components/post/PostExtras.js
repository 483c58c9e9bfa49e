export default function PostExtras() {
    return null;
}
