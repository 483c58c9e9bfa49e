export default function Banned() {
    return null;
}
