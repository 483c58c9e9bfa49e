/** The Moderation Queue: open reports grouped by target, and the log of decisions. */
import { StyleSheet } from 'react-native';
import CaseList from '../components/5.7_ModerationQueue/CaseList.js';
import DecisionList from '../components/5.7_ModerationQueue/DecisionList.js';
import OfflineBanner from '../components/OfflineBanner.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import SegmentedControl from '../components/SegmentedControl.js';
import { spacing } from '../theme.js';

const PANES = [
    { value: 'open', label: 'Open reports' },
    { value: 'log', label: 'Decision log' },
];

export default function ModerationQueue({ navigation, route }) {
    const isLog = route.params?.pane === 'log';
    return (
        <Screen>
            <ScreenHeader title="Moderation Queue" />
            <SegmentedControl
                label="Moderation Queue"
                options={PANES}
                value={isLog ? 'log' : 'open'}
                style={styles.segments}
                onChange={(pane) => navigation.setParams({ pane })}
            />
            <OfflineBanner message="You're offline. Decisions need a connection." />
            {isLog ? <DecisionList /> : <CaseList />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
