/** The sheet that announces a match and offers to open its chat. */
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import getMatchQuery from '../../../backend/dating/getMatchQuery.js';
import getMediaUrl from '../../../backend/media/getMediaUrl.js';
import { getFirstName } from '../../../functions/domain/dating.js';
import { isolateText } from '../../helper/joinLabels.js';
import playHaptic from '../../helper/playHaptic.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import FilteredPhoto from '../media/FilteredPhoto.js';
import Sheet from '../Sheet.js';
import CardPair from './CardPair.js';

function renderPhoto(photo) {
    if (!photo) return <User size={56} variant="Bulk" color={colors.action} />;
    return <FilteredPhoto uri={getMediaUrl(photo.thumbnailId)} />;
}

export default function MatchPrompt({ matchId, otherMatchCount, ownPhoto, onClose }) {
    const navigation = useNavigation();
    const { data: match } = useQuery({
        ...getMatchQuery(matchId),
        placeholderData: keepPreviousData,
    });

    const shownMatchId = match?.id;
    useEffect(() => {
        if (shownMatchId) playHaptic();
    }, [shownMatchId]);

    if (!match) return null;

    function openScreen(routeName, params) {
        onClose();
        navigation.navigate(routeName, params);
    }

    const { member, card, conversationId } = match;

    return (
        <Sheet isOpen title="It's a match" onClose={onClose}>
            <CardPair
                left={renderPhoto(ownPhoto)}
                right={renderPhoto(card?.photos[0] ?? member.photo)}
            />
            <AppText variant="title" style={styles.message}>
                You and {isolateText(getFirstName(member.name))} like each other
            </AppText>
            <View style={styles.buttons}>
                <Button
                    label="Say hello"
                    size="large"
                    onPress={() => openScreen('Conversation', { conversationId })}
                />
                {otherMatchCount > 0 && (
                    <Button
                        label={`See all ${otherMatchCount + 1} new matches`}
                        variant="tinted"
                        onPress={() => openScreen('Matches')}
                    />
                )}
                <Button label="Not now" variant="muted" onPress={onClose} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    message: { textAlign: 'center' },
    buttons: { gap: spacing.sm },
});
