export default function DailyWrap() {
    return null;
}
