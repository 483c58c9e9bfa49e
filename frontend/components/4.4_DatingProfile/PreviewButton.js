/** Opens the member's own card as the form now describes it. */
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { toCardContent } from '../../../functions/domain/dating.js';
import { getBand } from '../../../functions/domain/distanceBands.js';
import useNow from '../../hooks/useNow.js';
import useSession from '../../hooks/useSession.js';
import Button from '../Button.js';
import CardSheet from '../dating/CardSheet.js';

export default function PreviewButton({ control }) {
    const { user, profile } = useSession();
    const [photos, bio, intent] = useWatch({ control, name: ['photos', 'bio', 'intent'] });
    const [isOpen, setIsOpen] = useState(false);
    const dater = { name: profile.name, birthDate: user.birthDate, photos, bio, intent };
    const card = { ...toCardContent(dater, useNow()), band: getBand(0) };

    return (
        <>
            <Button
                icon={Eye}
                label="Preview"
                variant="tinted"
                size="small"
                disabled={photos.length === 0}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <CardSheet
                    title="How others see you"
                    card={card}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
