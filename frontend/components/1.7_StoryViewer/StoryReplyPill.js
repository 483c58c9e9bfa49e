export default function StoryReplyPill() {
    return null;
}
