/** A message's quote, attachment and text. Pressing the text opens the message's options. */
import { StyleSheet, View } from 'react-native';
import { describeMessage, getSenderName } from '../../../functions/domain/messageText.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';
import { getBubblePalette } from './bubblePalettes.js';
import PhotoAttachment from './PhotoAttachment.js';
import QuotedMessage from './QuotedMessage.js';
import SharedPostAttachment from './SharedPostAttachment.js';
import ViewOnceAttachment from './ViewOnceAttachment.js';
import VoiceAttachment from './VoiceAttachment.js';

const ATTACHMENTS_BY_KIND = {
    media: PhotoAttachment,
    voice: VoiceAttachment,
    reel_share: SharedPostAttachment,
    story_reply: SharedPostAttachment,
};
/** Text under a picture wraps to the picture's width. */
const WIDTHS_BY_KIND = { media: 208, voice: 232, reel_share: 168, story_reply: 168 };

export default function MessageBubble({
    message,
    quotedMessage,
    conversation,
    onOpenOptions,
    onJump,
}) {
    const { kind, body, senderId, viewOnce, replyToId } = message;
    const palette = getBubblePalette(message, conversation.userId);
    const Attachment = viewOnce ? ViewOnceAttachment : ATTACHMENTS_BY_KIND[kind];
    const width = viewOnce ? undefined : WIDTHS_BY_KIND[kind];

    if (message.deletedAt) {
        return (
            <View style={[styles.bubble, styles.text, styles.unsent]}>
                <AppText variant="secondary">{describeMessage(message, conversation)}</AppText>
            </View>
        );
    }

    return (
        <View style={[styles.bubble, { width, backgroundColor: palette.background }]}>
            {replyToId && (
                <QuotedMessage
                    messageId={replyToId}
                    loadedMessage={quotedMessage}
                    conversation={conversation}
                    palette={palette}
                    onJump={onJump}
                />
            )}
            {Attachment && (
                <Attachment
                    message={message}
                    conversation={conversation}
                    palette={palette}
                    onLongPress={onOpenOptions}
                />
            )}
            {Boolean(body) && (
                <Touchable
                    isWide
                    label={`${getSenderName(senderId, conversation)}: ${body}`}
                    accessibilityHint="Opens the message's options"
                    style={styles.text}
                    onPress={onOpenOptions}
                    onLongPress={onOpenOptions}
                >
                    <AppText variant="chat" color={palette.text} style={styles.body}>
                        {body}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: { flexShrink: 1, maxWidth: '82%', borderRadius: radii.bubble, overflow: 'hidden' },
    text: { paddingVertical: spacing.md, paddingHorizontal: 13 },
    body: { textAlign: 'auto' },
    unsent: { borderWidth: 1, borderColor: colors.outline },
});
