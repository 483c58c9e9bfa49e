/** A follower or following count that opens its list. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import formatCount from '../../helper/formatCount.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function ConnectionCount({ userId, kind, label, count, disabled }) {
    const navigation = useNavigation();
    return (
        <Touchable
            label={`${label}, ${count}`}
            disabled={disabled}
            style={styles.count}
            onPress={() => navigation.dispatch(StackActions.push('Connections', { userId, kind }))}
        >
            <AppText variant="count">{formatCount(count)}</AppText>
            <AppText variant="label">{label}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({ count: { flex: 1, alignItems: 'center' } });
