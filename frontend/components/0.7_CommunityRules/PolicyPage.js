/** A policy page: an introduction, a card for each topic, and the way to contact support. */
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.js';
import SettingsPage from '../5.3_Settings/SettingsPage.js';
import SupportRow from '../5.3_Settings/SupportRow.js';
import AppText from '../AppText.js';
import PolicyCard from './PolicyCard.js';

export default function PolicyPage({ title, intro, topics }) {
    return (
        <SettingsPage title={title}>
            <AppText style={styles.intro}>{intro}</AppText>
            {topics.map((topic) => (
                <PolicyCard key={topic.title} {...topic} />
            ))}
            <SupportRow />
        </SettingsPage>
    );
}

const styles = StyleSheet.create({
    intro: { marginBottom: spacing.sm },
});
