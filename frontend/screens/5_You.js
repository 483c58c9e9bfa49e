export default function You() {
    return null;
}
