/** A small captioned icon beside Pass and Like that opens another dating screen. */
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function DeckLink({ icon: Icon, text, label = text, onPress }) {
    return (
        <Touchable label={label} style={styles.link} onPress={onPress}>
            <Icon size={sizes.icon} color={colors.text} />
            <AppText variant="tiny" numberOfLines={1}>
                {text}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: { flex: 1, alignItems: 'center', gap: 2 },
});
