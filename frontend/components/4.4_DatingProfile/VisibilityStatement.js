/** Says plainly what dating shows to other members, and when. */
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Forbidden2 from 'iconsax-react-nativejs/dist/esm/Forbidden2';
import Lovely from 'iconsax-react-nativejs/dist/esm/Lovely';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';

const STATEMENTS = [
    {
        Icon: Eye,
        lead: 'Other daters see',
        text: "your first name, age, rough distance, what you're looking for, and the photos and bio below.",
    },
    { Icon: Lovely, lead: 'Only a match', text: 'gets your handle and a link to your profile.' },
    {
        Icon: EyeSlash,
        lead: 'Your card never shows',
        text: 'your gym, exact location or health data. Your profile never says that you date.',
    },
    {
        Icon: Forbidden2,
        lead: 'Someone who blocks your card',
        text: 'stops seeing your profile too, and may notice if they know you.',
    },
];

export default function VisibilityStatement() {
    return (
        <Card style={styles.card}>
            {STATEMENTS.map(({ Icon, lead, text }) => (
                <View key={lead} style={styles.statement}>
                    <Icon size={20} variant="Bold" color={colors.action} />
                    <AppText variant="secondary" color={colors.text} style={styles.text}>
                        <AppText variant="secondary" color={colors.text} style={styles.lead}>
                            {lead}
                        </AppText>{' '}
                        {text}
                    </AppText>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md, backgroundColor: colors.tint },
    statement: { flexDirection: 'row', gap: 12 },
    text: { flex: 1 },
    lead: { fontFamily: fonts.semiBold },
});
