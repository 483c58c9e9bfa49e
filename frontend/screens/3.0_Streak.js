export default function Streak() {
    return null;
}
