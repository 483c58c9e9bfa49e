/** Has the member prove who they are, by password or code. useSignInAgain supplies its props. */
import { isEmail } from '../../../functions/domain/authSchemas.js';
import useSession from '../../hooks/useSession.js';
import Sheet from '../Sheet.js';
import ConfirmAddressForm from './ConfirmAddressForm.js';
import CurrentPasswordForm from './CurrentPasswordForm.js';

export default function SignInAgainSheet({ isOpen, onSignedIn, onClose }) {
    const { address } = useSession().user;
    const label = isEmail(address) ? 'Email me a code instead' : 'Text me a code instead';
    return (
        <Sheet isOpen={isOpen} title="Confirm it's you" onClose={onClose}>
            <ConfirmAddressForm
                address={address}
                buttonProps={{ label, variant: 'plain' }}
                onConfirmed={onSignedIn}
            >
                <CurrentPasswordForm address={address} onSignedIn={onSignedIn} />
            </ConfirmAddressForm>
        </Sheet>
    );
}
