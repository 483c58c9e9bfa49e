export default function NotificationListener() {
    return null;
}
