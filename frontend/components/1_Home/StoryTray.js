export default function StoryTray() {
    return null;
}
