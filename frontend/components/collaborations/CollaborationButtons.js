/** The buttons for the collaboration with `member` in `state`: none, sent, received or accepted. */
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import {
    acceptCollaboration,
    proposeCollaboration,
} from '../../../backend/gyms/collaborationActions.js';
import confirmEndCollaboration from '../../helper/confirmEndCollaboration.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import { colors } from '../../theme.js';
import Button from '../Button.js';
import CloseIcon from '../CloseIcon.js';
import IconButton from '../IconButton.js';

const END_LABELS = { sent: 'Withdraw', accepted: 'End' };

export default function CollaborationButtons({ member, state }) {
    const requesting = useMutation({ mutationFn: proposeCollaboration, onError: showError });
    const accepting = useMutation({
        mutationFn: acceptCollaboration,
        onSuccess: () => showToast(`You now collaborate with @${member.handle}.`),
        onError: showError,
    });
    const confirmEnd = () => confirmEndCollaboration(member, state);
    const getButtonProps = (label) => ({
        label,
        accessibilityLabel: `${label} collaboration with ${member.handle}`,
        size: 'small',
    });

    if (state === 'none') {
        return (
            <Button
                {...getButtonProps('Request')}
                isLoading={requesting.isPending}
                onPress={() => requesting.mutate(member.id)}
            />
        );
    }
    if (state === 'received') {
        return (
            <View style={styles.buttons}>
                <Button
                    {...getButtonProps('Accept')}
                    isLoading={accepting.isPending}
                    onPress={() => accepting.mutate(member.id)}
                />
                <IconButton
                    icon={CloseIcon}
                    iconSize={18}
                    label={`Decline collaboration with ${member.handle}`}
                    color={colors.secondaryText}
                    onPress={confirmEnd}
                />
            </View>
        );
    }
    return <Button {...getButtonProps(END_LABELS[state])} variant="neutral" onPress={confirmEnd} />;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', alignItems: 'center' } });
