export default function Swipe() {
    return null;
}
