/** The app's providers and navigation. The entry point supplies `services`. */
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import queryClient from './backend/cache/queryClient.js';
import recordCrash from './backend/crashes/recordCrash.js';
import startBackend from './backend/startBackend.js';
import fontFaces from './fonts.js';
import AppFrame from './frontend/components/AppFrame.js';
import DialogHost from './frontend/components/DialogHost.js';
import ErrorBoundary from './frontend/components/ErrorBoundary.js';
import ScreenSpinner from './frontend/components/ScreenSpinner.js';
import ToastHost from './frontend/components/ToastHost.js';
import { prefetchDeferredComponents } from './frontend/deferred/useDeferredComponents.js';
import { configureAudioSession } from './frontend/helper/audioSession.js';
import useSession from './frontend/hooks/useSession.js';
import RootNavigator from './frontend/navigation/RootNavigator.js';

function getStage(user) {
    return !user || user.status === 'deleted' ? 'signedOut' : user.status;
}

export default function App({ services }) {
    const [areFontsLoaded, fontError] = useFonts(fontFaces);
    const { isRestored, userId, user } = useSession();
    useEffect(() => startBackend(services), [services]);
    useEffect(() => {
        configureAudioSession({ allowsRecording: false });
        prefetchDeferredComponents();
    }, []);

    // The splash screen stays up until the first view renders.
    if (!areFontsLoaded && !fontError) return null;
    // With a userId, the account was not in storage and is being read from the server.
    if (!isRestored) return userId ? <ScreenSpinner /> : null;

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <QueryClientProvider client={queryClient}>
                        <StatusBar style="dark" />
                        <AppFrame>
                            <ErrorBoundary
                                onError={(error) => recordCrash(error, { source: 'render' })}
                            >
                                <RootNavigator stage={getStage(user)} userId={user?.id} />
                            </ErrorBoundary>
                            <DialogHost />
                            <ToastHost />
                        </AppFrame>
                    </QueryClientProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
