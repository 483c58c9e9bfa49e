/** Shortens a count for a small label, rounding down: 9,999, then 10.4k, then 1.2m. */
export default function formatCount(count) {
    if (count < 10_000) return count.toLocaleString('en');
    if (count < 1_000_000) return `${Math.floor(count / 100) / 10}k`;
    return `${Math.floor(count / 100_000) / 10}m`;
}
