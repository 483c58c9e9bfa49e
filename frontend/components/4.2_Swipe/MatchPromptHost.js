export default function MatchPromptHost() {
    return null;
}
