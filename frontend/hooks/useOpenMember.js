/** Returns a function that opens a member's profile, or the Gym Page of a gym account. */
import { StackActions, useNavigation } from '@react-navigation/native';

export default function useOpenMember() {
    const navigation = useNavigation();
    return function openMember({ id, type }) {
        navigation.dispatch(
            type === 'gym'
                ? StackActions.push('Gym', { gymId: id })
                : StackActions.push('Member', { userId: id }),
        );
    };
}
