/** Shows a short message in ToastHost, replacing the current one. */
import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

export function hideToast() {
    useToastStore.setState({ toast: null });
}

export default function showToast(message) {
    useToastStore.setState({ toast: { message } });
}
