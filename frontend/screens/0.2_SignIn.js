/** Sign-in with a password, and the way to a code sign-in or a reset. */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import signInWithPassword from '../../backend/auth/signInWithPassword.js';
import { passwordSignInSchema } from '../../functions/domain/authSchemas.js';
import AddressField from '../components/auth/AddressField.js';
import FormIntro from '../components/auth/FormIntro.js';
import PasswordField from '../components/auth/PasswordField.js';
import Button from '../components/Button.js';
import FormScreen from '../components/FormScreen.js';
import SubmitButton from '../components/SubmitButton.js';
import useSubmitForm from '../hooks/useSubmitForm.js';
import useTypedAddress from '../hooks/useTypedAddress.js';
import { spacing } from '../theme.js';

export default function SignIn({ navigation }) {
    const form = useSubmitForm({
        schema: passwordSignInSchema,
        defaultValues: { address: '', password: '' },
        onSubmit: signInWithPassword,
    });
    useEffect(() => () => useTypedAddress.setState({ address: '' }), []);

    function openCodeScreen(routeName) {
        useTypedAddress.setState({ address: form.getValues('address') });
        navigation.navigate(routeName);
    }

    return (
        <FormScreen>
            <FormIntro title="Welcome back" message="Sign in to see what your people lifted." />
            <AddressField
                control={form.control}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField control={form.control} enterKeyHint="go" onSubmitEditing={form.submit} />
            <SubmitButton form={form} label="Sign in" />
            <View style={styles.alternatives}>
                <Button
                    label="Use a code instead"
                    variant="tinted"
                    size="large"
                    onPress={() => openCodeScreen('CodeSignIn')}
                />
                <Button
                    label="Forgot your password?"
                    variant="plain"
                    onPress={() => openCodeScreen('PasswordReset')}
                />
            </View>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    alternatives: { gap: spacing.sm, marginTop: -spacing.sm },
});
