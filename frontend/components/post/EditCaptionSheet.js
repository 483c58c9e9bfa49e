/** Edits the caption of the member's own post. Mount it to open it. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import editCaption from '../../../backend/posts/editCaption.js';
import { MAX_CAPTION_GRAPHEMES } from '../../../functions/domain/postSchemas.js';
import describeError from '../../helper/describeError.js';
import Button from '../Button.js';
import FormSheet from '../FormSheet.js';
import TextField from '../TextField.js';

export default function EditCaptionSheet({ post, onClose }) {
    const [caption, setCaption] = useState(post.caption);
    const isEdited = caption !== post.caption;
    const {
        mutate: saveCaption,
        isPending,
        error,
    } = useMutation({
        mutationFn: () => editCaption(post.id, caption),
        onSuccess: onClose,
    });

    return (
        <FormSheet
            title="Edit caption"
            hasChanges={isEdited}
            discardTitle="Discard your changes?"
            onClose={onClose}
        >
            <TextField
                multiline
                label="Caption"
                value={caption}
                maxGraphemes={MAX_CAPTION_GRAPHEMES}
                error={error && describeError(error)}
                onChangeText={setCaption}
            />
            <Button
                label="Save"
                size="large"
                disabled={!isEdited}
                isLoading={isPending}
                onPress={() => saveCaption()}
            />
        </FormSheet>
    );
}
