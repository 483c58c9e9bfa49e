/** Approve and Decline for a member's follow request, replaced by the outcome once answered. */
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import approveFollower from '../../../backend/follows/approveFollower.js';
import removeFollower from '../../../backend/follows/removeFollower.js';
import showError from '../../helper/showError.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import CloseIcon from '../CloseIcon.js';
import IconButton from '../IconButton.js';

export default function FollowRequestButtons({ member }) {
    const {
        mutate: answerRequest,
        variables: answer,
        isPending,
        isSuccess,
    } = useMutation({
        mutationFn: ({ isApproved }) =>
            isApproved ? approveFollower(member.id) : removeFollower(member.id),
        onError: showError,
    });

    if (isSuccess) {
        return (
            <AppText variant="label" role="status">
                {answer.isApproved ? 'Approved' : 'Declined'}
            </AppText>
        );
    }
    return (
        <View style={styles.buttons}>
            <Button
                label="Approve"
                accessibilityLabel={`Approve ${member.handle}`}
                size="small"
                disabled={isPending}
                onPress={() => answerRequest({ isApproved: true })}
            />
            <IconButton
                icon={CloseIcon}
                label={`Decline ${member.handle}`}
                color={colors.secondaryText}
                disabled={isPending}
                onPress={() => answerRequest({ isApproved: false })}
            />
        </View>
    );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', alignItems: 'center' } });
