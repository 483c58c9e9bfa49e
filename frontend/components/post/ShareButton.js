export default function ShareButton() {
    return null;
}
