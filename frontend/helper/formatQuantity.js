/** Formats a count with its regular English noun: "1 day", "1,200 posts". */
export function pluralize(count, noun) {
    return count === 1 ? noun : `${noun}s`;
}

export default function formatQuantity(count, noun) {
    return `${count.toLocaleString('en')} ${pluralize(count, noun)}`;
}
