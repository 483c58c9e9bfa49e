/** Wraps a backend/health action, `action(userId, input)`, in a mutation that reports its failure. */
import { useMutation } from '@tanstack/react-query';
import healthQueryClient from '../../../backend/health/healthQueryClient.js';
import showError from '../../helper/showError.js';
import useSession from '../useSession.js';

export default function useHealthAction(action, options) {
    const { userId } = useSession();
    return useMutation(
        { mutationFn: (input) => action(userId, input), onError: showError, ...options },
        healthQueryClient,
    );
}
