export default function PostOptionsButton() {
    return null;
}
