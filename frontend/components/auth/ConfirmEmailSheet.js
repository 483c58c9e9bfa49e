/** Confirms the signed-in member's email with a code. */
import showToast from '../../helper/showToast.js';
import useSession from '../../hooks/useSession.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import Sheet from '../Sheet.js';
import ConfirmAddressForm from './ConfirmAddressForm.js';

export default function ConfirmEmailSheet({ isOpen, onClose }) {
    const { address } = useSession().user;

    function finishConfirmation() {
        onClose();
        showToast('Email confirmed.');
    }

    return (
        <Sheet isOpen={isOpen} title="Confirm your email" onClose={onClose}>
            <ConfirmAddressForm
                address={address}
                buttonProps={{ label: 'Send code', size: 'large' }}
                onConfirmed={finishConfirmation}
            >
                <AppText color={colors.secondaryText}>
                    {"We'll send a code to "}
                    <AppText variant="name">{address}</AppText>, to make sure you can always get
                    back in.
                </AppText>
            </ConfirmAddressForm>
        </Sheet>
    );
}
