/** Shows the length of `text` in user-perceived characters against `max`. */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { colors } from '../theme.js';
import AppText from './AppText.js';

export default function GraphemeCounter({ text, max }) {
    const count = countGraphemes(text);
    return (
        <AppText variant="caption" color={count > max ? colors.danger : colors.secondaryText}>
            {count.toLocaleString('en-US')}/{max.toLocaleString('en-US')}
        </AppText>
    );
}
