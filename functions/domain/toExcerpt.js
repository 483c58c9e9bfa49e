/** Puts `text` on one line, and cuts it between graphemes if it is longer than `maxGraphemes`. */
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export default function toExcerpt(text, maxGraphemes) {
    const graphemes = [...splitGraphemes(text.replace(/\s+/g, ' '))];
    const excerpt = graphemes.slice(0, maxGraphemes).join('');
    return graphemes.length > maxGraphemes ? `${excerpt}…` : excerpt;
}
