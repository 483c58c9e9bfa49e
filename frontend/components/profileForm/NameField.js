/** The form field `name`. A gym account's name is its gym's name. */
import FormField from '../FormField.js';

export default function NameField({ control, isGym }) {
    return (
        <FormField
            control={control}
            name="name"
            label={isGym ? 'Gym name' : 'Name'}
            autoComplete={isGym ? 'organization' : 'name'}
            autoCapitalize="words"
            autoCorrect={false}
        />
    );
}
